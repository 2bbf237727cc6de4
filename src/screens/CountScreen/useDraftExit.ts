import {useEffect} from 'react';

import {type Draft, type DraftSide, hasUnsavedInput} from '@domain/count/draft';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useDeleteDraftMutation} from '@store/endpoints/draftEndpoints';

/** Asks before a draft is discarded, and deletes its stored copy when the user is done with it. */
export function useDraftExit(
  draft: Draft,
  side: DraftSide,
  onSideChange: (side: DraftSide) => void,
) {
  const [deleteDraft] = useDeleteDraftMutation();
  const {discardPrompt, leaveScreen} = useDiscardGuard(hasUnsavedInput(draft));
  const isSecondStep = side === 'returnedQuantities';

  // On the second step, Back returns to the first one instead of leaving.
  useEffect(() => {
    if (discardPrompt && isSecondStep) {
      discardPrompt.onClose();
      onSideChange('quantities');
    }
  }, [discardPrompt, isSecondStep, onSideChange]);

  function discardDraft() {
    void deleteDraft(draft.id);
    discardPrompt?.onConfirm();
  }

  function exitScreen() {
    void deleteDraft(draft.id);
    leaveScreen();
  }

  return {
    discardPrompt:
      discardPrompt && !isSecondStep ? {...discardPrompt, onConfirm: discardDraft} : null,
    exitScreen,
  };
}
