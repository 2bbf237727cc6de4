import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {findLaterRecount, isOutdatedRecount, type LaterRecount} from '@domain/count/countRecords';
import type {Draft} from '@domain/count/draft';

import {useCountContext} from '../CountContext';
import {useSaveDraft} from '../useSaveDraft';
import {LaterRecountDialog} from './LaterRecountDialog';
import {OutdatedRecountDialog} from './OutdatedRecountDialog';

interface SaveButtonProps {
  draft: Draft;
  disabled: boolean;
  onSaved(): void;
}

export function SaveButton({draft, disabled, onSaved}: SaveButtonProps) {
  const {t} = useTranslation();
  const {records} = useCountContext();
  const {saveDraft, isSaving} = useSaveDraft(draft, onSaved);
  const [laterRecount, setLaterRecount] = useState<LaterRecount | null>(null);
  const [isOutdatedDialogOpen, setIsOutdatedDialogOpen] = useState(false);

  async function handlePress() {
    const recount = findLaterRecount(draft, records);
    if (isOutdatedRecount(draft, records)) {
      setIsOutdatedDialogOpen(true);
    } else if (recount) {
      setLaterRecount(recount);
    } else {
      await saveDraft();
    }
  }

  return (
    <>
      <Button
        variant="accent"
        label={t('common.save')}
        disabled={disabled}
        isBusy={isSaving}
        onPress={handlePress}
      />
      {isOutdatedDialogOpen && (
        <OutdatedRecountDialog onClose={() => setIsOutdatedDialogOpen(false)} />
      )}
      {laterRecount && (
        <LaterRecountDialog
          recount={laterRecount}
          draftType={draft.type}
          onSave={saveDraft}
          onClose={() => setLaterRecount(null)}
        />
      )}
    </>
  );
}
