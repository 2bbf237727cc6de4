const appConfig = require('../babel.config');

module.exports = {
  ...appConfig,
  overrides: [
    {
      // gifted-charts imports react-native-linear-gradient, which throws on import in a browser.
      test: /react-native-gifted-charts/,
      presets: [['module:@react-native/babel-preset', {lazyImportExportTransform: () => true}]],
    },
  ],
};
