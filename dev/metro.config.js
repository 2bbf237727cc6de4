const {mergeConfig} = require('@react-native/metro-config');

const phoneConfig = require('../metro.config');
const {createPreviewServer} = require('./server/createPreviewServer');

function resolveForBrowser(context, moduleName, platform) {
  const browserContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  };
  const resolvedName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(browserContext, resolvedName, platform);
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {platforms: ['web'], resolveRequest: resolveForBrowser},
  serializer: {getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    babelTransformerPath: require.resolve('./babelTransformer'),
  },
  server: {
    enhanceMiddleware: metroMiddleware => createPreviewServer().use(metroMiddleware),
  },
});
