const reactNativeTransformer = require('@react-native/metro-babel-transformer');

const extendsBabelConfigPath = require.resolve('./babel.config');

/** React Native's Metro transformer, with the preview's Babel configuration. */
module.exports = {
  getCacheKey: reactNativeTransformer.getCacheKey,
  transform: file =>
    reactNativeTransformer.transform({...file, options: {...file.options, extendsBabelConfigPath}}),
};
