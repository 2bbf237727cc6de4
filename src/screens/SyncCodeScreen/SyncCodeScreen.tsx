import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import {QueryContent} from '@components/templates/QueryContent';
import {ScrollContent} from '@components/templates/ScrollContent';
import {StackScreen} from '@components/templates/StackScreen';
import {useErrorToast} from '@hooks/useErrorToast';
import type {ScreenProps} from '@navigation/types';
import {
  useConfirmSyncCodeSavedMutation,
  useGetSyncOverviewQuery,
} from '@store/endpoints/syncEndpoints';

import {JoinInstructions} from './partials/JoinInstructions';
import {SyncCodeCard} from './partials/SyncCodeCard';

export function SyncCodeScreen({navigation, route}: ScreenProps<'SyncCode'>) {
  const {t} = useTranslation();
  const showError = useErrorToast();
  const overviewQuery = useGetSyncOverviewQuery();
  const [confirmCodeSaved, {isLoading}] = useConfirmSyncCodeSavedMutation();

  async function confirmAndLeave() {
    const {error} = await confirmCodeSaved();
    if (error) {
      showError(error);
    } else {
      navigation.goBack();
    }
  }

  const confirmButton = (
    <Button label={t('sync.code.confirmSaved')} isBusy={isLoading} onPress={confirmAndLeave} />
  );
  return (
    <StackScreen
      title={t(route.params.purpose === 'save' ? 'sync.code.saveTitle' : 'sync.addDevice')}
      onBack={navigation.goBack}>
      <QueryContent query={overviewQuery}>
        {({connection}) =>
          connection && (
            <ScrollContent footer={!connection.isCodeSaved && confirmButton}>
              <SyncCodeCard connection={connection} />
              <JoinInstructions serverUrl={connection.serverUrl} />
              <Notice tone="positive" icon="shield-lock-outline" message={t('sync.code.advice')} />
            </ScrollContent>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
