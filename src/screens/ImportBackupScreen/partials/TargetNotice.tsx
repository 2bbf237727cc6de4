import {useTranslation} from 'react-i18next';

import {Notice} from '@components/molecules/Notice';
import type {ImportTarget} from '@domain/backup/backup';
import {useFormatter} from '@i18n/FormatterContext';

/** Says what the import will replace. */
export function TargetNotice({target}: {target: ImportTarget}) {
  const {t} = useTranslation();
  const {formatRecordCount} = useFormatter();
  if (target.kind === 'empty') {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={t(`backup.import.targets.${target.kind}.title`)}
      message={
        target.kind === 'local'
          ? t('backup.import.targets.local.message', {
              containers: formatRecordCount('container', target.containerCount),
              transactions: formatRecordCount('entry', target.transactionCount),
            })
          : t(`backup.import.targets.${target.kind}.message`)
      }
    />
  );
}
