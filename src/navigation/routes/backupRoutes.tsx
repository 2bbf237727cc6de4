export type BackupParamList = {ExportBackup: undefined; ImportBackup: undefined};

export const backupRoutes = <></>;
