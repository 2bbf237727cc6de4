import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {Chip} from '@components/atoms/Chip';
import {IconButton} from '@components/atoms/IconButton';
import type {Draft} from '@domain/count/draft';
import {MAX_FONT_SCALE, RADIUS, SIZES} from '@theme';

import type {FooterSummary} from '../footerSummary';
import {type FieldFocus, NOTE_FIELD_ID} from '../useFieldFocus';
import {NoteField} from './NoteField';

interface KeyboardToolbarProps {
  draft: Draft;
  summary: FooterSummary;
  fieldFocus: FieldFocus;
}

/** The footer while a field is being edited. Focus on one of its own controls continues the edit. */
export function KeyboardToolbar({draft, summary, fieldFocus}: KeyboardToolbarProps) {
  const {t} = useTranslation();
  const {registry, moveFocus, finishEditing} = fieldFocus;
  const fieldId = fieldFocus.focusedFieldId ?? NOTE_FIELD_ID;
  const focusHandlers = {
    onFocus: () => registry.handleFocus(fieldId),
    onBlur: () => registry.handleBlur(fieldId),
  };
  const arrowProps = {
    color: 'onPrimary',
    backgroundColor: 'primaryRaised',
    ...focusHandlers,
  } as const;

  return (
    <>
      {fieldId === NOTE_FIELD_ID && <NoteField note={draft.note} {...focusHandlers} />}
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.amount}>
          <AppText
            variant="overline"
            color={summary.labelColor}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {summary.shortLabel}
          </AppText>
          <Amount
            isAlwaysVisible
            amountMinor={summary.amountMinor}
            currencyCode={draft.currencyCode}
            size={26}
            maxWidthFraction={0.33}
            color="onPrimary"
          />
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon="chevron-up"
            label={t('count.keyboard.previous')}
            onPress={() => moveFocus(-1)}
            {...arrowProps}
          />
          <IconButton
            icon="chevron-down"
            label={t('count.keyboard.next')}
            onPress={() => moveFocus(1)}
            {...arrowProps}
          />
          <Chip
            variant="onPrimary"
            label={t('common.done')}
            style={styles.done}
            onPress={finishEditing}
            {...focusHandlers}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons move below an amount that is too long to fit beside them.
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end'},
  amount: {flexGrow: 1, marginLeft: 8},
  buttons: {flexDirection: 'row', gap: 6},
  done: {height: SIZES.touchTarget, paddingHorizontal: 16, borderRadius: RADIUS.control},
});
