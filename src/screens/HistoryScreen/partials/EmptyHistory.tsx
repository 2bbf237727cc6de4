import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {useCountShortcut} from '@navigation/useCountShortcut';

export function NoEntries() {
  const {t} = useTranslation();
  const countShortcut = useCountShortcut();
  return (
    <EmptyState
      icon="history"
      tint="indigo"
      title={t('history.empty.title')}
      message={t('history.empty.message')}>
      <Button icon="plus" {...countShortcut} />
    </EmptyState>
  );
}

export function NoMatches({onClear}: {onClear(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tint="indigo"
      title={t('history.noMatch.title')}
      message={t('history.noMatch.message')}>
      <Button label={t('history.filters.clear')} onPress={onClear} />
    </EmptyState>
  );
}
