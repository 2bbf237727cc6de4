import {StyleSheet, View} from 'react-native';

import {SPACING, useIsLargeText} from '@theme';

import {AppText} from '../atoms/AppText';
import {Icon, type IconName} from '../atoms/Icon';
import {HeroCard} from './HeroCard';

interface IntroCardProps {
  icon: IconName;
  label: string;
  title: string;
  message: string;
}

/** A hero card that opens a screen with a headline instead of an amount. */
export function IntroCard({icon, label, title, message}: IntroCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <HeroCard label={label}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="title" color="onPrimary">
            {title}
          </AppText>
          <AppText variant="caption" color="onPrimarySecondary">
            {message}
          </AppText>
        </View>
        {!isLargeText && <Icon name={icon} size={44} color="accent" />}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.gap},
  text: {flex: 1, gap: 4},
});
