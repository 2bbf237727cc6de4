import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {IconTile} from '@components/atoms/IconTile';
import {EmptyState} from '@components/molecules/EmptyState';
import {useCountShortcut} from '@navigation/useCountShortcut';

export function NoInsights() {
  const {t} = useTranslation();
  const countShortcut = useCountShortcut();
  return (
    <EmptyState
      illustration={<IconTile icon="chart-line" tint="indigo" size={76} />}
      title={t('insights.empty.title')}
      message={t('insights.empty.message')}>
      <Button {...countShortcut} />
    </EmptyState>
  );
}
