import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {getCurrencyName} from '@i18n/getCurrencyName';
import {createStylesHook, RADIUS, SIZES, SPACING} from '@theme';

import {AppText} from '../atoms/AppText';
import {HintText} from '../atoms/HintText';
import {Icon} from '../atoms/Icon';
import {Touchable} from '../atoms/Touchable';
import {Section} from '../molecules/Section';
import {CurrencyPickerSheet} from './CurrencyPickerSheet';

interface CurrencyFieldProps {
  currencyCode: string;
  suggestedCodes: string[];
  /** Disables the field, and says why. */
  lockMessage?: string;
  onChange(currencyCode: string): void;
}

export function CurrencyField({
  currencyCode,
  suggestedCodes,
  lockMessage,
  onChange,
}: CurrencyFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('common.currencyPicker.title');
  const currencyName = getCurrencyName(currencyCode, t);
  const isLocked = lockMessage !== undefined;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <Section title={title}>
      <Touchable
        aria-label={`${title}, ${currencyName}`}
        disabled={isLocked}
        style={styles.field}
        onPress={openPicker}>
        <AppText weight="bold">{currencyCode}</AppText>
        <AppText color="textSecondary" style={styles.name}>
          {currencyName}
        </AppText>
        <Icon name={isLocked ? 'lock-outline' : 'chevron-right'} size={22} color="textSecondary" />
      </Touchable>
      {isLocked && <HintText>{lockMessage}</HintText>}
      {isPickerOpen && (
        <CurrencyPickerSheet
          selectedCode={currencyCode}
          suggestedCodes={suggestedCodes}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    // A locked field is still information, so it is not dimmed.
    opacity: 1,
  },
  name: {flex: 1},
}));
