import type {
  Container,
  ContainerDetail,
  ContainerInput,
  ContainerSummary,
} from '@domain/ledger/container';

import {baseApi, createCommandFn, createQueryFn, LEDGER_TAGS} from '../baseApi';

const containerApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listContainers: build.query<ContainerSummary[], void>({
      queryFn: createQueryFn(({containerService}) => containerService.listContainers()),
      providesTags: ['Container'],
    }),
    getContainer: build.query<ContainerDetail, string>({
      queryFn: createQueryFn(({containerService}, id) => containerService.getContainer(id)),
      providesTags: ['Container'],
    }),
    createContainer: build.mutation<Container, ContainerInput>({
      queryFn: createQueryFn(({containerService}, input) =>
        containerService.createContainer(input),
      ),
      invalidatesTags: ['Container'],
    }),
    updateContainer: build.mutation<null, {containerId: string; input: ContainerInput}>({
      queryFn: createCommandFn(({containerService}, {containerId, input}) =>
        containerService.updateContainer(containerId, input),
      ),
      invalidatesTags: ['Container'],
    }),
    reorderContainers: build.mutation<null, string[]>({
      queryFn: createCommandFn(({containerService}, ids) =>
        containerService.reorderContainers(ids),
      ),
      // A dropped row must stay where it was dropped while the write is pending.
      onQueryStarted(ids, {dispatch}) {
        dispatch(
          containerApi.util.updateQueryData('listContainers', undefined, containers => {
            containers.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
          }),
        );
      },
      invalidatesTags: ['Container'],
    }),
    deleteContainer: build.mutation<null, string>({
      queryFn: createCommandFn(({containerService}, id) => containerService.deleteContainer(id)),
      invalidatesTags: LEDGER_TAGS,
    }),
  }),
});

export const {
  useCreateContainerMutation,
  useDeleteContainerMutation,
  useGetContainerQuery,
  useListContainersQuery,
  useReorderContainersMutation,
  useUpdateContainerMutation,
} = containerApi;
