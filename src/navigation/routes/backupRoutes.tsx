import {ExportBackupScreen} from '@screens/ExportBackupScreen/ExportBackupScreen';
import {ImportBackupScreen} from '@screens/ImportBackupScreen/ImportBackupScreen';

import {Stack} from '../Stack';

export type BackupParamList = {ExportBackup: undefined; ImportBackup: undefined};

export const backupRoutes = (
  <>
    <Stack.Screen name="ExportBackup" getComponent={() => ExportBackupScreen} />
    <Stack.Screen name="ImportBackup" getComponent={() => ImportBackupScreen} />
  </>
);
