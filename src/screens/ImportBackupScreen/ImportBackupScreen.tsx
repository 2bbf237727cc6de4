import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import type {ScreenProps} from '@navigation/types';

import {ImportBackupFlow} from './ImportBackupFlow';

export function ImportBackupScreen({navigation}: ScreenProps<'ImportBackup'>) {
  const [isImporting, setIsImporting] = useState(false);

  // An entry saved on another screen would be replaced by the running import.
  usePreventRemove(isImporting, () => {});
  useEffect(() => {
    navigation.setOptions({gestureEnabled: !isImporting});
  }, [isImporting, navigation]);

  return <ImportBackupFlow onClose={navigation.goBack} onImportingChange={setIsImporting} />;
}
