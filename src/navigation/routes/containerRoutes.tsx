import {ContainerDetailScreen} from '@screens/ContainerDetailScreen/ContainerDetailScreen';
import {ContainerFormScreen} from '@screens/ContainerFormScreen/ContainerFormScreen';

import {FORM_SCREEN_OPTIONS, Stack} from '../Stack';

export type ContainerParamList = {
  ContainerDetail: {containerId: string};
  /** Without `containerId`, the form creates a container. */
  ContainerForm: {containerId?: string};
};

export const containerRoutes = (
  <>
    <Stack.Screen name="ContainerDetail" getComponent={() => ContainerDetailScreen} />
    <Stack.Screen
      name="ContainerForm"
      getComponent={() => ContainerFormScreen}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
