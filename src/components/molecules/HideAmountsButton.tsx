import {useTranslation} from 'react-i18next';

import {useFormatter} from '@i18n/FormatterContext';

import {IconButton} from '../atoms/IconButton';

export function HideAmountsButton({onChange}: {onChange(areAmountsHidden: boolean): void}) {
  const {t} = useTranslation();
  const {areAmountsHidden} = useFormatter();
  return (
    <IconButton
      icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(areAmountsHidden ? 'containers.showAmounts' : 'containers.hideAmounts')}
      backgroundColor="surface"
      onPress={() => onChange(!areAmountsHidden)}
    />
  );
}
