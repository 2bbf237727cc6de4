import {AboutScreen} from '@screens/AboutScreen/AboutScreen';
import {DenominationsScreen} from '@screens/DenominationsScreen/DenominationsScreen';
import {LicenseDetailScreen} from '@screens/LicenseDetailScreen/LicenseDetailScreen';
import {LicensesScreen} from '@screens/LicensesScreen/LicensesScreen';

import {Stack} from '../Stack';

export type SettingsParamList = {
  Denominations: undefined;
  About: undefined;
  Licenses: undefined;
  LicenseDetail: {packageName: string};
};

export const settingsRoutes = (
  <>
    <Stack.Screen name="Denominations" getComponent={() => DenominationsScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
    <Stack.Screen name="LicenseDetail" getComponent={() => LicenseDetailScreen} />
  </>
);
