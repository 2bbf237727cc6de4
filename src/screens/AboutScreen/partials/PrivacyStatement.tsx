import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {IconTile} from '@components/atoms/IconTile';
import {ListCard} from '@components/molecules/ListCard';
import {Section} from '@components/molecules/Section';
import {SPACING} from '@theme';

const TOPICS = [
  {name: 'collection', icon: 'eye-off-outline', tint: 'indigo'},
  {name: 'storage', icon: 'shield-lock-outline', tint: 'blue'},
  {name: 'sync', icon: 'cloud-lock-outline', tint: 'teal'},
  {name: 'files', icon: 'tray-arrow-up', tint: 'green'},
  {name: 'banking', icon: 'bank-off-outline', tint: 'rose'},
] as const;

export function PrivacyStatement() {
  const {t} = useTranslation();
  return (
    <Section title={t('settings.about.privacyTitle')}>
      <ListCard>
        {TOPICS.map(({name, icon, tint}) => (
          <View key={name} accessible style={styles.topic}>
            <IconTile icon={icon} tint={tint} size={34} />
            <View style={styles.text}>
              <AppText weight="medium">{t(`settings.about.privacy.${name}.title`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`settings.about.privacy.${name}.text`)}
              </AppText>
            </View>
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  topic: {flexDirection: 'row', gap: SPACING.gap, paddingVertical: SPACING.gap},
  text: {flex: 1, gap: 2},
});
