import {useTranslation} from 'react-i18next';

import {TabScreen} from '@components/templates/TabScreen';
import {TabScrollContent} from '@components/templates/TabScrollContent';

import {BackupSection} from './partials/BackupSection';
import {GeneralSection} from './partials/GeneralSection';
import {LockSection} from './partials/LockSection';
import {SyncSection} from './partials/SyncSection';

export function SettingsScreen() {
  const {t} = useTranslation();
  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <TabScrollContent>
        <LockSection />
        <SyncSection />
        <BackupSection />
        <GeneralSection />
      </TabScrollContent>
    </TabScreen>
  );
}
