import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {TextButton} from '@components/atoms/TextButton';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {ListCard} from '@components/molecules/ListCard';
import {Section} from '@components/molecules/Section';
import {TextField} from '@components/molecules/TextField';
import {MAX_NOTE_LENGTH} from '@domain/ledger/transaction';
import {SIZES, SPACING, useIsLargeText} from '@theme';

import type {NoteEditor} from '../useNoteEditor';

export function NoteSection({note, editor}: {note: string | null; editor: NoteEditor}) {
  const {t} = useTranslation();
  const isStacked = useIsLargeText();
  const {draftNote} = editor;

  if (draftNote !== null) {
    return (
      <TextField
        autoFocus
        multiline
        label={t('common.note.label')}
        hint={t('common.note.length', {length: draftNote.length, maxLength: MAX_NOTE_LENGTH})}
        errorMessage={editor.errorMessage}
        value={draftNote}
        style={styles.input}
        onChangeText={editor.changeNote}
      />
    );
  }
  return (
    <Section title={t('common.note.label')}>
      {note === null ? (
        <ListCard>
          <TextButton
            icon="plus"
            label={t('common.note.add')}
            style={styles.addButton}
            onPress={editor.startEditing}
          />
        </ListCard>
      ) : (
        <Card style={[styles.card, !isStacked && styles.sideBySide]}>
          <AppText selectable style={!isStacked && styles.note}>
            {note}
          </AppText>
          <TextButton
            isInline
            label={t('common.edit')}
            aria-label={t('common.note.edit')}
            onPress={editor.startEditing}
          />
        </Card>
      )}
    </Section>
  );
}

export function NoteActions({editor}: {editor: NoteEditor}) {
  const {t} = useTranslation();
  return (
    <ButtonRow>
      <Button variant="surface" label={t('common.cancel')} onPress={editor.cancelEditing} />
      <Button label={t('common.save')} isBusy={editor.isSaving} onPress={editor.saveNote} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 92, maxHeight: 136, textAlignVertical: 'top'},
  addButton: {minHeight: SIZES.control, justifyContent: 'flex-start'},
  card: {alignItems: 'flex-start', gap: SPACING.gap},
  sideBySide: {flexDirection: 'row'},
  note: {flex: 1},
});
