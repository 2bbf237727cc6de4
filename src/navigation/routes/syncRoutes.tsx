export type SyncParamList = {JoinSync: undefined};

export const syncRoutes = <></>;
