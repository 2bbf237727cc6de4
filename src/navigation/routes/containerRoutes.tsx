import {ContainerDetailScreen} from '@screens/ContainerDetailScreen/ContainerDetailScreen';
import {ContainerFormScreen} from '@screens/ContainerFormScreen/ContainerFormScreen';

import {FORM_SCREEN_OPTIONS, Stack} from '../Stack';

export type ContainerFormParams = {
  /** Without it, the form creates a container. */
  containerId?: string;
  /** Set by a transfer that has no target. The form presets it, and returns there after Create. */
  transferCurrencyCode?: string;
};

export type ContainerParamList = {
  ContainerDetail: {containerId: string};
  ContainerForm: ContainerFormParams;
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
