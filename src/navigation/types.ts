import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {BackupParamList} from './routes/backupRoutes';
import type {ContainerParamList} from './routes/containerRoutes';
import type {CountParamList} from './routes/countRoutes';
import type {HistoryParamList} from './routes/historyRoutes';
import type {LockParamList} from './routes/lockRoutes';
import type {SettingsParamList} from './routes/settingsRoutes';
import type {SyncParamList} from './routes/syncRoutes';

export type TabParamList = {
  Containers: undefined;
  History: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & BackupParamList &
  ContainerParamList &
  CountParamList &
  HistoryParamList &
  LockParamList &
  SettingsParamList &
  SyncParamList;

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
