import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {useSetPinMutation} from '@store/endpoints/lockEndpoints';
import {MAX_FONT_SCALE} from '@theme';

import {PinEntry} from './PinEntry';

/** Asks for a new PIN twice, then makes it the lock. */
export function NewPinPrompt({onSaved, onCancel}: {onSaved(): void; onCancel?(): void}) {
  const {t} = useTranslation();
  const [setPin] = useSetPinMutation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const step = firstPin === null ? 'choose' : 'confirm';

  async function submitPin(pin: string) {
    if (firstPin === null) {
      setFirstPin(pin);
      AccessibilityInfo.announceForAccessibility(t('lock.pin.confirm.title'));
      return {};
    }
    if (pin !== firstPin) {
      setFirstPin(null);
      return {error: {code: 'pinMismatch'}};
    }
    const result = await setPin(pin);
    if (!result.error) {
      onSaved();
    }
    return result;
  }

  return (
    <PinEntry
      title={t(`lock.pin.${step}.title`)}
      status={
        <AppText
          variant="callout"
          color="onPrimarySecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {t(`lock.pin.${step}.hint`)}
        </AppText>
      }
      onSubmit={submitPin}
      onCancel={onCancel}
    />
  );
}
