import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {MessageScreen} from '@components/templates/MessageScreen';

export function CrashScreen({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tint="red"
      title={t('recovery.crash.title')}
      message={t('recovery.crash.message')}>
      <Button label={t('common.retry')} onPress={() => onRetry()} />
    </MessageScreen>
  );
}
