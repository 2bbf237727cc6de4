// uuid and bcryptjs need crypto.getRandomValues, so its polyfill is the first import.
import 'react-native-get-random-values';

import {useState} from 'react';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativePlatform} from './src/platform/native/createNativePlatform';

function Root(launchProperties) {
  const [platform] = useState(() => createNativePlatform(launchProperties));
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
