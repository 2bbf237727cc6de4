export type LockParamList = {LockMode: undefined};

export const lockRoutes = <></>;
