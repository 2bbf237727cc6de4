import {useEffect, useMemo, useRef, useState} from 'react';
import {Keyboard, Platform, type TextInput} from 'react-native';

import type {Denomination} from '@domain/ledger/denomination';

/** The other field ids are denomination ids. */
export const NOTE_FIELD_ID = 'note';

// Focus that moves on arrives as a blur and then a focus. The footer must not change in between.
const BLUR_DELAY_MS = 80;

/** Stable across renders, so that cells can take it without re-rendering. */
export interface FieldRegistry {
  registerInput(fieldId: string, input: TextInput | null): void;
  focusField(fieldId: string): void;
  handleFocus(fieldId: string): void;
  handleBlur(fieldId: string): void;
}

export type FieldFocus = ReturnType<typeof useFieldFocus>;

/** Tracks the focused field, and moves the focus through the grid and on to the note. */
export function useFieldFocus(denominations: Denomination[]) {
  const [focusedFieldId, setFocusedFieldId] = useState<string | null>(null);
  const inputsRef = useRef(new Map<string, TextInput | null>());
  const blurTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const registry = useMemo<FieldRegistry>(
    () => ({
      registerInput(fieldId, input) {
        inputsRef.current.set(fieldId, input);
      },
      focusField(fieldId) {
        // The note field mounts when it becomes the focused one, and then focuses itself.
        setFocusedFieldId(fieldId);
        inputsRef.current.get(fieldId)?.focus();
      },
      handleFocus(fieldId) {
        clearTimeout(blurTimeoutRef.current);
        setFocusedFieldId(fieldId);
      },
      handleBlur(fieldId) {
        clearTimeout(blurTimeoutRef.current);
        blurTimeoutRef.current = setTimeout(
          () => setFocusedFieldId(currentId => (currentId === fieldId ? null : currentId)),
          BLUR_DELAY_MS,
        );
      },
    }),
    [],
  );

  // Android's Back button hides the keyboard but leaves the field focused.
  const isEditing = focusedFieldId !== null;
  useEffect(() => {
    if (!isEditing || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', finishEditing);
    return () => subscription.remove();
  }, [isEditing]);

  function finishEditing() {
    Keyboard.dismiss();
    setFocusedFieldId(null);
  }

  /** Wraps around at both ends. */
  function moveFocus(offset: 1 | -1) {
    const gridFieldIds = denominations.map(({id}) => id).filter(id => inputsRef.current.get(id));
    const fieldIds = [...gridFieldIds, NOTE_FIELD_ID];
    const index = fieldIds.indexOf(focusedFieldId ?? NOTE_FIELD_ID) + offset;
    registry.focusField(fieldIds.at(index % fieldIds.length) ?? NOTE_FIELD_ID);
  }

  return {focusedFieldId, registry, moveFocus, finishEditing};
}
