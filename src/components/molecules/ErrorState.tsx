import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '@domain/AppError';
import {translateError} from '@i18n/translateError';

import {Button} from '../atoms/Button';
import {EmptyState} from './EmptyState';

/** A retry cannot load a deleted record, and the screens below this one may show it too. */
function NotFoundState({error}: {error: unknown}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trash-can-outline"
      tint="amber"
      title={t('common.notFound.title')}
      message={translateError(error, t)}>
      <Button
        label={t('common.notFound.action')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Containers'}))}
      />
    </EmptyState>
  );
}

export function ErrorState({error, onRetry}: {error: unknown; onRetry(): void}) {
  const {t} = useTranslation();
  const code = getErrorCode(error);
  if (code === 'containerNotFound' || code === 'transactionNotFound') {
    return <NotFoundState error={error} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tint="red"
      title={t('common.loadFailed')}
      message={code === 'unexpected' ? t('common.recordsUnchanged') : translateError(error, t)}>
      <Button label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
