import {useTranslation} from 'react-i18next';

import {translateError} from '@i18n/translateError';

import {Button} from '../atoms/Button';
import {IconTile} from '../atoms/IconTile';
import {EmptyState} from './EmptyState';

export function ErrorState({error, onRetry}: {error: unknown; onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={<IconTile icon="alert-circle-outline" tint="red" size={76} />}
      title={t('common.loadFailed')}
      message={translateError(error, t)}>
      <Button label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
