const appConfig = require('../babel.config');

module.exports = {
  ...appConfig,
  overrides: [
    {
      // gifted-charts requires this package, whose native view throws on import in a browser.
      // No chart renders that view, so lazy imports never load it.
      test: /react-native-linear-gradient/,
      presets: [['module:@react-native/babel-preset', {lazyImportExportTransform: () => true}]],
    },
  ],
};
