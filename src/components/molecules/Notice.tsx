import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING, useColors, useIsLargeText} from '@theme';

import {AppText} from '../atoms/AppText';
import {Icon, type IconName} from '../atoms/Icon';
import {TextButton} from '../atoms/TextButton';
import {useAnnouncement} from '../useAnnouncement';

export interface NoticeProps {
  tone: 'positive' | 'warning' | 'negative';
  icon: IconName;
  title?: string;
  message: string;
  actions?: {label: string; onPress(): void}[];
}

export function Notice({tone, icon, title, message, actions = []}: NoticeProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === 'negative' ? message : undefined);
  return (
    <View
      role={tone === 'negative' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: colors[`${tone}Tint`]}]}>
      {!isLargeText && <Icon name={icon} size={22} color={tone} />}
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="callout" weight="semibold" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="label" weight="regular" color={tone}>
          {message}
        </AppText>
        {actions.length > 0 && (
          <View style={isLargeText ? styles.stackedActions : styles.actions}>
            {actions.map(action => (
              <TextButton key={action.label} align="left" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 14,
    borderRadius: RADIUS.control,
  },
  content: {flex: 1, gap: 2, justifyContent: 'center'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginBottom: -10},
  stackedActions: {alignItems: 'flex-start', gap: SPACING.gap, marginTop: 8},
});
