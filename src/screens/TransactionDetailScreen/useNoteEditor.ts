import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Transaction} from '@domain/ledger/transaction';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {translateError} from '@i18n/translateError';
import {useUpdateNoteMutation} from '@store/endpoints/ledgerEndpoints';

export function useNoteEditor(transaction: Transaction) {
  const {t} = useTranslation();
  const [draftNote, setDraftNote] = useState<string | null>(null);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const [updateNote, updateResult] = useUpdateNoteMutation();
  const savedNote = transaction.note ?? '';
  const hasUnsavedChanges = draftNote !== null && draftNote.trim() !== savedNote;
  const {discardPrompt} = useDiscardGuard(hasUnsavedChanges);

  function closeEditor() {
    setDraftNote(null);
    setIsConfirmingCancel(false);
    updateResult.reset();
  }

  async function saveNote() {
    if (hasUnsavedChanges) {
      const {error} = await updateNote({transactionId: transaction.id, note: draftNote});
      if (error) {
        return;
      }
    }
    closeEditor();
  }

  return {
    /** Null while the note is not being edited. */
    draftNote,
    errorMessage: updateResult.error && translateError(updateResult.error, t),
    isSaving: updateResult.isLoading,
    /** The props of a `DiscardDialog`, or null while there is nothing to ask. */
    discardPrompt: isConfirmingCancel
      ? {onConfirm: closeEditor, onClose: () => setIsConfirmingCancel(false)}
      : discardPrompt,
    startEditing: () => setDraftNote(savedNote),
    cancelEditing: () => (hasUnsavedChanges ? setIsConfirmingCancel(true) : closeEditor()),
    changeNote(note: string) {
      setDraftNote(note);
      updateResult.reset();
    },
    saveNote,
  };
}

export type NoteEditor = ReturnType<typeof useNoteEditor>;
