import {View, type ViewProps} from 'react-native';

import {type ColorName, createStylesHook, RADIUS} from '@theme';

import {AppText} from '../atoms/AppText';

interface HeroCardProps extends ViewProps {
  label: string;
  labelColor?: ColorName;
}

export function HeroCard({
  label,
  labelColor = 'accent',
  children,
  style,
  ...viewProps
}: HeroCardProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.card, style]} {...viewProps}>
      <AppText variant="overline" color={labelColor}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: 4,
    paddingHorizontal: 20,
    paddingVertical: 18,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
}));
