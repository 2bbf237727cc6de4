import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Icon, type IconName} from '@components/atoms/Icon';
import {useFormatter} from '@i18n/FormatterContext';
import {createStylesHook, RADIUS, SPACING} from '@theme';

interface ChartContentProps {
  isEmpty: boolean;
  emptyIcon: IconName;
  emptyMessage: string;
  isOnPrimary?: boolean;
  children: ReactNode;
}

/** Renders a chart, its empty state or its mask. The mask also hides whether the chart is empty. */
export function ChartContent({
  isEmpty,
  emptyIcon,
  emptyMessage,
  isOnPrimary = false,
  children,
}: ChartContentProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {areAmountsHidden} = useFormatter();
  if (!areAmountsHidden && !isEmpty) {
    return children;
  }

  const color = isOnPrimary ? 'onPrimarySecondary' : 'textSecondary';
  return (
    <View style={[styles.placeholder, isOnPrimary && styles.onPrimary]}>
      <Icon name={areAmountsHidden ? 'eye-off-outline' : emptyIcon} color={color} />
      <AppText variant="caption" color={color} align="center">
        {areAmountsHidden ? t('insights.hidden') : emptyMessage}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  placeholder: {
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginTop: 4,
    padding: SPACING.gap,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  onPrimary: {backgroundColor: colors.primaryRaised},
}));
