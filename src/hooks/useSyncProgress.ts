import {useTranslation} from 'react-i18next';

import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';

// A smaller sync finishes before its progress could be read.
const MIN_VISIBLE_RECORD_COUNT = 500;

/** Null unless a large sync or join is running. `fraction` is null while the total is unknown. */
export function useSyncProgress() {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const progress = useAppSelector(state => state.sync.progress);
  if (progress === null) {
    return null;
  }

  const {phase, completedCount, totalCount} = progress;
  if ((totalCount ?? completedCount) < MIN_VISIBLE_RECORD_COUNT) {
    return null;
  }
  return {
    fraction: totalCount === null ? null : completedCount / totalCount,
    label: t(`sync.progress.${phase}`, {
      completed: formatNumber(completedCount),
      total: formatNumber(totalCount ?? 0),
    }),
  };
}
