import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@components/molecules/Notice';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import type {Draft} from '@domain/count/draft';
import {useErrorToast} from '@hooks/useErrorToast';
import {useListContainersQuery} from '@store/endpoints/containerEndpoints';
import {useDeleteDraftMutation, useListDraftsQuery} from '@store/endpoints/draftEndpoints';

function DraftOffer({draft, containerName}: {draft: Draft; containerName: string}) {
  const {t} = useTranslation();
  const showError = useErrorToast();
  const navigation = useNavigation();
  const [deleteDraft] = useDeleteDraftMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {containerId, type} = draft;

  async function discardDraft() {
    setIsConfirming(false);
    const {error} = await deleteDraft(draft.id);
    if (error) {
      showError(error);
    }
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="progress-pencil"
        title={t('count.draft.title')}
        message={t(`count.draft.message.${type}`, {name: containerName})}
        actions={[
          {
            label: t('count.draft.resume'),
            onPress: () => navigation.navigate('Count', {containerId, type, storedDraft: draft}),
          },
          {label: t('count.draft.discard'), onPress: () => setIsConfirming(true)},
        ]}
      />
      {isConfirming && (
        <DiscardDialog
          title={t('count.discardTitle')}
          cancelLabel={t('count.draft.keep')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Offers each count that was open when the app was last closed. */
export function DraftNotice() {
  const {data: drafts = []} = useListDraftsQuery();
  const {data: containers = []} = useListContainersQuery();
  return drafts.map(draft => {
    const container = containers.find(({id}) => id === draft.containerId);
    return container && <DraftOffer key={draft.id} draft={draft} containerName={container.name} />;
  });
}
