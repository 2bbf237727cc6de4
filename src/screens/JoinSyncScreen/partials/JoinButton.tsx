import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {ProgressIndicator} from '@components/molecules/ProgressIndicator';
import {useSyncProgress} from '@hooks/useSyncProgress';

interface JoinButtonProps {
  label: string;
  isBusy: boolean;
  onPress(): void;
}

/** Is replaced by a progress bar while a large account is merged. */
export function JoinButton({label, isBusy, onPress}: JoinButtonProps) {
  const {t} = useTranslation();
  const progress = useSyncProgress();
  const busyLabel = progress?.label ?? t('sync.connecting');
  if (isBusy && progress !== null && progress.fraction !== null) {
    return <ProgressIndicator label={busyLabel} fraction={progress.fraction} />;
  }
  return <Button label={isBusy ? busyLabel : label} isBusy={isBusy} onPress={onPress} />;
}
