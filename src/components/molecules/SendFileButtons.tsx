import {useTranslation} from 'react-i18next';

import type {FileDestination} from '@domain/fileDestination';

import {Button} from '../atoms/Button';
import {ButtonRow} from './ButtonRow';

interface SendFileButtonsProps {
  /** `muted` is for buttons inside a sheet. */
  shareVariant: 'surface' | 'muted';
  pendingDestination?: FileDestination | null;
  onSend(destination: FileDestination): void;
}

export function SendFileButtons({shareVariant, pendingDestination, onSend}: SendFileButtonsProps) {
  const {t} = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant={shareVariant}
        icon="tray-arrow-up"
        label={t('common.share')}
        isBusy={pendingDestination === 'share'}
        disabled={pendingDestination === 'save'}
        onPress={() => onSend('share')}
      />
      <Button
        icon="folder-outline"
        label={t('common.saveFile')}
        isBusy={pendingDestination === 'save'}
        disabled={pendingDestination === 'share'}
        onPress={() => onSend('save')}
      />
    </ButtonRow>
  );
}
