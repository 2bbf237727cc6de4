import {getLocales} from 'react-native-localize';

import {deviceLocale} from './deviceLocale';

jest.mock('react-native-localize', () => ({getLocales: jest.fn()}));

it('lists the language tags in order of preference', () => {
  getLocales.mockReturnValue([{languageTag: 'zh-Hant-HK'}, {languageTag: 'en-IN'}]);

  expect(deviceLocale.getLanguageTags()).toEqual(['zh-Hant-HK', 'en-IN']);
});

it('restores the region code of Latin American Spanish', () => {
  getLocales.mockReturnValue([{languageTag: 'es-UN'}]);

  expect(deviceLocale.getLanguageTags()).toEqual(['es-419']);
});
