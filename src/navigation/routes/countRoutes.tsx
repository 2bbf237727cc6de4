import type {Draft} from '@domain/count/draft';
import type {Quantities, TransactionType} from '@domain/ledger/transaction';
import {CountScreen} from '@screens/CountScreen/CountScreen';

import {FORM_SCREEN_OPTIONS, Stack} from '../Stack';

export type CountParams = {
  /** The container that is counted. For a transfer, the source. */
  containerId: string;
  type: TransactionType;
  /** Defaults to the container's currency. */
  currencyCode?: string;
  prefill?: {
    targetContainerId?: string;
    quantities: Quantities;
    returnedQuantities: Quantities;
    note: string;
  };
  /** Continues a stored draft instead of starting a new one. */
  storedDraft?: Draft;
};

export type CountParamList = {
  Count: CountParams;
};

export const countRoutes = (
  <Stack.Screen name="Count" getComponent={() => CountScreen} options={FORM_SCREEN_OPTIONS} />
);
