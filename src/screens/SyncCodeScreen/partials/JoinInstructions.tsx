import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {ListCard} from '@components/molecules/ListCard';
import {Section} from '@components/molecules/Section';
import {usePlatform} from '@platform/PlatformContext';
import {MAX_FONT_SCALE, SIZES, SPACING, TINTS} from '@theme';

const BADGE_SIZE = 30;

export function JoinInstructions({serverUrl}: {serverUrl: string}) {
  const {t} = useTranslation();
  const {defaultSyncServerUrl} = usePlatform().buildSettings;
  const steps = [t('sync.code.openStep'), t('sync.code.chooseStep'), t('sync.code.enterStep')];
  if (serverUrl !== defaultSyncServerUrl) {
    steps.push(t('sync.code.serverStep', {serverUrl}));
  }

  return (
    <Section title={t('sync.code.instructions')}>
      <ListCard>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.row}>
            <View style={styles.badge}>
              <AppText
                variant="label"
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                style={styles.number}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>{step}</AppText>
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 8,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: TINTS.indigo.background,
  },
  number: {color: TINTS.indigo.foreground},
  text: {flex: 1},
});
