import {ContainerHistoryScreen} from '@screens/HistoryScreen/ContainerHistoryScreen';
import {TransactionDetailScreen} from '@screens/TransactionDetailScreen/TransactionDetailScreen';

import {Stack} from '../Stack';

export type HistoryParamList = {
  ContainerHistory: {containerId: string};
  TransactionDetail: {transactionId: string};
};

export const historyRoutes = (
  <>
    <Stack.Screen name="ContainerHistory" getComponent={() => ContainerHistoryScreen} />
    <Stack.Screen name="TransactionDetail" getComponent={() => TransactionDetailScreen} />
  </>
);
