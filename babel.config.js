module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        cwd: 'packagejson',
        alias: {
          '^@(api|assets|components|db|domain|hooks|i18n|navigation|platform|screens|services|store|theme)(/.*|)$':
            './src/\\1\\2',
          '@test': './test',
        },
      },
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
