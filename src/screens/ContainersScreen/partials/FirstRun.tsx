import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@components/atoms/Button';
import {TextButton} from '@components/atoms/TextButton';
import {WalletIllustration} from '@components/atoms/WalletIllustration';
import {EmptyState} from '@components/molecules/EmptyState';
import {ActionSheet} from '@components/organisms/ActionSheet';
import {RADIUS, SPACING} from '@theme';

import {SyncNotices} from './SyncNotices';

export function FirstRun() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isRestoreSheetOpen, setIsRestoreSheetOpen] = useState(false);

  return (
    <View style={styles.container}>
      <View style={styles.notices}>
        <SyncNotices />
      </View>
      <EmptyState
        illustration={<WalletIllustration />}
        title={t('containers.empty.title')}
        message={t('containers.empty.message')}>
        <Button
          label={t('containers.create')}
          onPress={() => navigation.navigate('ContainerForm', {})}
        />
        <TextButton
          label={t('containers.restore.open')}
          onPress={() => setIsRestoreSheetOpen(true)}
        />
      </EmptyState>
      {isRestoreSheetOpen && (
        <ActionSheet
          title={t('containers.restore.title')}
          actions={[
            {
              icon: 'tray-arrow-down',
              tint: 'green',
              title: t('containers.restore.backup'),
              subtitle: t('containers.restore.backupHint'),
              onPress: () => navigation.navigate('ImportBackup'),
            },
            {
              icon: 'cloud-check-outline',
              tint: 'teal',
              title: t('sync.join.title'),
              subtitle: t('containers.restore.syncHint'),
              onPress: () => navigation.navigate('JoinSync'),
            },
          ]}
          onClose={() => setIsRestoreSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, paddingBottom: RADIUS.bar},
  notices: {gap: SPACING.gap, paddingHorizontal: SPACING.gutter},
});
