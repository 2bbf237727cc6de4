import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {AppTextInput} from '@components/atoms/AppTextInput';
import {MAX_NOTE_LENGTH} from '@domain/ledger/transaction';
import {createStylesHook, MAX_FONT_SCALE, RADIUS, TYPOGRAPHY, useColors} from '@theme';

import {useEditDraft} from '../CountContext';

const MIN_COUNTER_LENGTH = MAX_NOTE_LENGTH - 100;

interface NoteFieldProps {
  note: string;
  onFocus(): void;
  onBlur(): void;
}

export function NoteField({note, onFocus, onBlur}: NoteFieldProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const editDraft = useEditDraft();
  return (
    <View style={styles.box}>
      <AppTextInput
        autoFocus
        multiline
        aria-label={t('common.note.label')}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        placeholder={t('common.note.add')}
        placeholderTextColor={colors.onPrimarySecondary}
        selectionColor={colors.onPrimarySecondary}
        style={styles.input}
        value={note}
        onChangeText={text => editDraft(draft => ({...draft, note: text}))}
        onFocus={onFocus}
        onBlur={onBlur}
      />
      {note.length >= MIN_COUNTER_LENGTH && (
        <AppText
          variant="footnote"
          color={note.length <= MAX_NOTE_LENGTH ? 'onPrimarySecondary' : 'onPrimaryWarning'}
          align="right"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {t('common.note.length', {length: note.length, maxLength: MAX_NOTE_LENGTH})}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    marginTop: 4,
    marginBottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryRaised,
  },
  input: {
    ...TYPOGRAPHY.body,
    minHeight: 44,
    maxHeight: 88,
    padding: 0,
    color: colors.onPrimary,
    textAlignVertical: 'top',
  },
}));
