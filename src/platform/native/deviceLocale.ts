import {getCurrencies, getLocales, uses24HourClock} from 'react-native-localize';

import type {DeviceLocale} from '../PlatformServices';

export const deviceLocale: DeviceLocale = {
  // The library reports Latin America (419) as UN, for which Intl uses Spain's separators.
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag.replace(/-UN$/, '-419')),
  getCurrencyCodes: getCurrencies,
  uses24HourClock,
};
