import {useCallback} from 'react';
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
  const containers = containersQuery.data;

  const moveContainer = useCallback(
    async (fromIndex: number, toIndex: number) => {
      const containerIds = containers?.map(({id}) => id) ?? [];
      const {error} = await reorderContainers(reorderItems(containerIds, fromIndex, toIndex));
      if (error) {
        showErrorToast(translateError(error, t));
      }
    },
    [containers, reorderContainers, t],
  );

  return {
    containersQuery,
    areAmountsHidden,
    toggleAmounts: () => updateSettings({areAmountsHidden: !areAmountsHidden}),
    moveContainer,
  };
}
