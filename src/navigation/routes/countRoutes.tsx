import type {Quantities, TransactionType} from '@domain/ledger/transaction';

export type CountParamList = {
  Count: {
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
  };
};

export const countRoutes = <></>;
