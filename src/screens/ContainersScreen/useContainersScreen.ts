import {useCallback} from 'react';
import {reorderItems} from 'react-native-reorderable-list';

import {useErrorToast} from '@hooks/useErrorToast';
import {
  useListContainersQuery,
  useReorderContainersMutation,
} from '@store/endpoints/containerEndpoints';

export function useContainersScreen() {
  const showError = useErrorToast();
  const containersQuery = useListContainersQuery();
  const [reorderContainers] = useReorderContainersMutation();
  const containers = containersQuery.data;

  const moveContainer = useCallback(
    async (fromIndex: number, toIndex: number) => {
      const containerIds = containers?.map(({id}) => id) ?? [];
      const {error} = await reorderContainers(reorderItems(containerIds, fromIndex, toIndex));
      if (error) {
        showError(error);
      }
    },
    [containers, reorderContainers, showError],
  );

  return {containersQuery, moveContainer};
}
