import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Logo} from '@components/atoms/Logo';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {ScrollContent} from '@components/templates/ScrollContent';
import {StackScreen} from '@components/templates/StackScreen';
import type {ScreenProps} from '@navigation/types';
import {usePlatform} from '@platform/PlatformContext';

import {PrivacyStatement} from './partials/PrivacyStatement';

export function AboutScreen({navigation}: ScreenProps<'About'>) {
  const {t} = useTranslation();
  const {buildSettings} = usePlatform();
  return (
    <StackScreen title={t('settings.about.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <View style={styles.identity}>
          <Logo size={72} />
          <AppText variant="title" style={styles.appName}>
            Cashfold
          </AppText>
          <AppText selectable variant="caption" color="textSecondary">
            {t('settings.about.version', {version: buildSettings.appVersion})}
          </AppText>
        </View>
        <PrivacyStatement />
        <ListCard>
          <ListRow
            title={t('settings.licenses.title')}
            icon="license"
            tint="amber"
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListCard>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', paddingTop: 8},
  appName: {marginTop: 10},
});
