import {View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Icon, type IconName} from '@components/atoms/Icon';
import {useAnnouncement} from '@components/useAnnouncement';
import {type ColorName, createStylesHook, MAX_FONT_SCALE, SIZES} from '@theme';

interface StatusMessageProps {
  text: string;
  /** What a screen reader speaks unprompted, each time it changes. Defaults to `text`. */
  announcement?: string;
  icon?: IconName;
  color?: ColorName;
}

export function StatusMessage({
  text,
  announcement = text,
  icon = 'alert-circle-outline',
  color = 'onPrimaryNegative',
}: StatusMessageProps) {
  const styles = useStyles();
  useAnnouncement(announcement);

  return (
    <View style={styles.container}>
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant="label"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    maxWidth: '100%',
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: SIZES.chip / 2,
    backgroundColor: colors.primaryRaised,
  },
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
}));
