import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import {showErrorToast} from '@components/organisms/ToastHost';
import {QueryContent} from '@components/templates/QueryContent';
import {ScrollContent} from '@components/templates/ScrollContent';
import {StackScreen} from '@components/templates/StackScreen';
import {translateError} from '@i18n/translateError';
import type {ScreenProps} from '@navigation/types';
import {
  useConfirmSyncCodeSavedMutation,
  useGetSyncOverviewQuery,
} from '@store/endpoints/syncEndpoints';

import {JoinInstructions} from './partials/JoinInstructions';
import {SyncCodeCard} from './partials/SyncCodeCard';

export function SyncCodeScreen({navigation, route}: ScreenProps<'SyncCode'>) {
  const {t} = useTranslation();
  const overviewQuery = useGetSyncOverviewQuery();
  const [confirmCodeSaved, {isLoading}] = useConfirmSyncCodeSavedMutation();

  async function confirmAndLeave() {
    const {error} = await confirmCodeSaved();
    if (error) {
      showErrorToast(translateError(error, t));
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
