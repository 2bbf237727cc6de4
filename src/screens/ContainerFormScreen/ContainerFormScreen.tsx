import {useTranslation} from 'react-i18next';

import {QueryContent} from '@components/templates/QueryContent';
import {StackScreen} from '@components/templates/StackScreen';
import type {ScreenProps} from '@navigation/types';
import {useListContainersQuery} from '@store/endpoints/containerEndpoints';

import {ContainerForm} from './partials/ContainerForm';

export function ContainerFormScreen({navigation, route}: ScreenProps<'ContainerForm'>) {
  const {t} = useTranslation();
  const {containerId} = route.params;
  const containersQuery = useListContainersQuery();

  return (
    <StackScreen
      title={t(containerId === undefined ? 'containers.new' : 'containers.edit')}
      backKind="cancel"
      onBack={navigation.goBack}>
      <QueryContent query={containersQuery}>
        {containers => <ContainerForm params={route.params} containers={containers} />}
      </QueryContent>
    </StackScreen>
  );
}
