const fs = require('node:fs');
const reactNativeTransformer = require('@react-native/metro-babel-transformer');

const extendsBabelConfigPath = require.resolve('./babel.config');

/** React Native's Metro transformer, with the preview's Babel configuration. */
module.exports = {
  getCacheKey: options =>
    reactNativeTransformer.getCacheKey(options) + fs.readFileSync(extendsBabelConfigPath, 'utf8'),
  transform: file =>
    reactNativeTransformer.transform({...file, options: {...file.options, extendsBabelConfigPath}}),
};
