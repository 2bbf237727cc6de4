import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {ProgressIndicator} from '@components/molecules/ProgressIndicator';
import {useSyncProgress} from '@hooks/useSyncProgress';

interface JoinButtonProps {
  label: string;
  isBusy: boolean;
  onPress(): void;
}

/** Gives way to a progress bar while a large account is pulled or merged. */
export function JoinButton({label, isBusy, onPress}: JoinButtonProps) {
  const {t} = useTranslation();
  const progress = useSyncProgress();
  if (isBusy && progress !== null) {
    return <ProgressIndicator {...progress} />;
  }
  return <Button label={isBusy ? t('sync.connecting') : label} isBusy={isBusy} onPress={onPress} />;
}
