export type HistoryParamList = {
  ContainerHistory: {containerId: string};
  TransactionDetail: {transactionId: string};
};

export const historyRoutes = <></>;
