// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {createInstance, type i18n} from 'i18next';

import type {Language, Settings} from '@domain/settings';

import {en} from './locales/en';
import {es} from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const RESOURCES = {en: {translation: en}, es: {translation: es}};

function isSupportedLanguage(languageCode: string): languageCode is Language {
  return languageCode in RESOURCES;
}

export function resolveLanguage(setting: Settings['language'], languageTags: string[]): Language {
  if (setting !== 'system') {
    return setting;
  }
  return languageTags.map(tag => tag.replace(/-.*/, '')).find(isSupportedLanguage) ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources, initialization completes synchronously.
  void instance.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    interpolation: {escapeValue: false},
  });
  return instance;
}
