import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {translateError} from '@i18n/translateError';
import {useIsLargeText} from '@theme';

import {AppText} from '../atoms/AppText';
import {Button} from '../atoms/Button';
import {ButtonRow} from '../molecules/ButtonRow';
import {ErrorNotice} from '../molecules/ErrorNotice';
import {Dialog, type DialogProps} from './Dialog';

export interface ConfirmDialogProps extends DialogProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  /** The error payload of a failed confirmation. */
  error?: unknown;
  onConfirm(): void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  isBusy = false,
  error,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Dialog tint={isDestructive ? 'red' : 'amber'} {...dialogProps}>
      {message !== undefined && (
        <AppText variant={isLargeText ? 'caption' : 'callout'} color="textSecondary">
          {message}
        </AppText>
      )}
      {children}
      {error !== undefined && <ErrorNotice message={translateError(error, t)} />}
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="muted"
            label={cancelLabel ?? t('common.cancel')}
            disabled={isBusy}
            onPress={() => dialogProps.onClose()}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            disabled={isConfirmDisabled}
            isBusy={isBusy}
            onPress={() => onConfirm()}
          />
        </ButtonRow>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: {marginTop: 8},
});
