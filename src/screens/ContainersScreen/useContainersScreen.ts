import {useTranslation} from 'react-i18next';
import {reorderItems} from 'react-native-reorderable-list';

import {showErrorToast} from '@components/organisms/ToastHost';
import {useSettings, useUpdateSettings} from '@hooks/useSettings';
import {translateError} from '@i18n/translateError';
import {
  useListContainersQuery,
  useReorderContainersMutation,
} from '@store/endpoints/containerEndpoints';

export function useContainersScreen() {
  const {t} = useTranslation();
  const {areAmountsHidden} = useSettings();
  const updateSettings = useUpdateSettings();
  const containersQuery = useListContainersQuery();
  const [reorderContainers] = useReorderContainersMutation();

  async function moveContainer(fromIndex: number, toIndex: number) {
    const containerIds = containersQuery.data?.map(({id}) => id) ?? [];
    const {error} = await reorderContainers(reorderItems(containerIds, fromIndex, toIndex));
    if (error) {
      showErrorToast(translateError(error, t));
    }
  }

  return {
    containersQuery,
    areAmountsHidden,
    toggleAmounts: () => updateSettings({areAmountsHidden: !areAmountsHidden}),
    moveContainer,
  };
}
