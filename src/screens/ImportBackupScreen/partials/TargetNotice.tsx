import {useTranslation} from 'react-i18next';

import {Notice} from '@components/molecules/Notice';
import type {ImportTarget} from '@domain/backup/backup';
import {formatNumber} from '@domain/money/formatMoney';
import {useFormatter} from '@i18n/FormatterContext';

/** Says what the import will replace. */
export function TargetNotice({target}: {target: ImportTarget}) {
  const {t} = useTranslation();
  const {locale} = useFormatter();
  if (target.kind === 'empty') {
    return null;
  }

  function describeCount(noun: 'containers' | 'transactions', count: number) {
    return t(`backup.counts.${noun}`, {count, formattedCount: formatNumber(count, locale)});
  }

  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={t(`backup.import.targets.${target.kind}.title`)}
      message={
        target.kind === 'local'
          ? t('backup.import.targets.local.message', {
              containers: describeCount('containers', target.containerCount),
              transactions: describeCount('transactions', target.transactionCount),
            })
          : t(`backup.import.targets.${target.kind}.message`)
      }
    />
  );
}
