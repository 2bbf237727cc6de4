import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {MessageScreen} from '@components/templates/MessageScreen';

export function CrashScreen({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tint="red"
      title={t('lock.crash.title')}
      message={t('lock.crash.message')}>
      <Button label={t('lock.crash.retry')} onPress={() => onRetry()} />
    </MessageScreen>
  );
}
