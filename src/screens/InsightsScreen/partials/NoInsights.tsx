import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {useCountShortcut} from '@navigation/useCountShortcut';

export function NoInsights() {
  const {t} = useTranslation();
  const countShortcut = useCountShortcut();
  return (
    <EmptyState
      icon="chart-line"
      tint="indigo"
      title={t('insights.empty.title')}
      message={t('insights.empty.message')}>
      <Button icon="plus" {...countShortcut} />
    </EmptyState>
  );
}
