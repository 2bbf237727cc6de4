import {AppRegistry} from 'react-native';

import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createPreviewControls} from './createPreviewControls';
import {createPreviewPlatform} from './platform/createPreviewPlatform';
import {simulateFontScale} from './simulateFontScale';

const searchParameters = new URLSearchParams(window.location.search);
const platform = createPreviewPlatform(searchParameters.get('device') ?? '1');

simulateFontScale(Number(searchParameters.get('fontScale') ?? 1));
window.previewControls = createPreviewControls(platform);

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: {platform},
  rootTag: document.getElementById('root'),
});
