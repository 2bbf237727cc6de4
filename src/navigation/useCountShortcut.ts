import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useSettings} from '@hooks/useSettings';
import {useListContainersQuery} from '@store/endpoints/containerEndpoints';

/** The center button's action: repeats `lastCount`, or creates the first container. */
export function useCountShortcut(): {label: string; onPress(): void} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {lastCount} = useSettings();
  const {data: containers = []} = useListContainersQuery();

  const [firstContainer] = containers;
  if (firstContainer === undefined) {
    return {label: t('containers.new'), onPress: () => navigation.navigate('ContainerForm', {})};
  }

  const isLastContainerLive = containers.some(({id}) => id === lastCount?.containerId);
  const params =
    lastCount && isLastContainerLive
      ? lastCount
      : ({containerId: firstContainer.id, type: 'add'} as const);
  return {label: t('common.countCash'), onPress: () => navigation.navigate('Count', params)};
}
