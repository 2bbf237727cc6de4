import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {Section} from '@components/molecules/Section';
import {useSettings} from '@hooks/useSettings';
import {useFormatter} from '@i18n/FormatterContext';

export function BackupSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatShortDate} = useFormatter();
  const {lastExportAt} = useSettings();
  return (
    <Section title={t('backup.title')}>
      <ListCard>
        <ListRow
          icon="tray-arrow-up"
          tint="green"
          title={t('backup.export.title')}
          subtitle={
            lastExportAt === null
              ? t('backup.neverExported')
              : t('backup.lastExported', {date: formatShortDate(lastExportAt)})
          }
          onPress={() => navigation.navigate('ExportBackup')}
        />
        <ListRow
          icon="tray-arrow-down"
          tint="green"
          title={t('backup.import.title')}
          onPress={() => navigation.navigate('ImportBackup')}
        />
      </ListCard>
    </Section>
  );
}
