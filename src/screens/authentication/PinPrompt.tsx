import {useTranslation} from 'react-i18next';

import {
  useGetRemainingLockoutSecondsQuery,
  useVerifyPinMutation,
} from '@store/endpoints/lockEndpoints';

import {EraseRecordsButton} from './EraseRecordsButton';
import {PinEntry} from './PinEntry';
import {StatusMessage} from './StatusMessage';

// Shorter than a second, so that the countdown skips no value.
const LOCKOUT_POLLING_INTERVAL_MS = 250;

interface PinPromptProps {
  title: string;
  onSuccess(): void;
  onCancel?(): void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function LockoutCountdown() {
  const {t} = useTranslation();
  const {data: remainingSeconds = 0} = useGetRemainingLockoutSecondsQuery(undefined, {
    pollingInterval: LOCKOUT_POLLING_INTERVAL_MS,
  });
  return (
    <StatusMessage
      icon="timer-outline"
      color="onPrimaryWarning"
      text={t('lock.pin.lockout', {time: formatCountdown(remainingSeconds)})}
      announcement={t('errors.pinLockout')}
    />
  );
}

/** Asks for the stored PIN. Every instance shares the attempt counter and the lockout. */
export function PinPrompt({title, onSuccess, onCancel}: PinPromptProps) {
  const [verifyPin] = useVerifyPinMutation();
  const {data: remainingSeconds = 0} = useGetRemainingLockoutSecondsQuery();
  const isLockedOut = remainingSeconds > 0;

  async function submitPin(pin: string) {
    const result = await verifyPin(pin);
    if (!result.error) {
      onSuccess();
    }
    return result;
  }

  return (
    <PinEntry
      title={title}
      status={isLockedOut && <LockoutCountdown />}
      footer={<EraseRecordsButton reason="forgotPin" color="onPrimarySecondary" />}
      isDisabled={isLockedOut}
      onSubmit={submitPin}
      onCancel={onCancel}
    />
  );
}
