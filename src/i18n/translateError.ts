import type {TFunction} from 'i18next';

import {en} from './locales/en';

type TranslatedError = {code: keyof typeof en.errors};

function hasTranslation(error: unknown): error is TranslatedError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    String(error.code) in en.errors
  );
}

/** The user's message for an error payload, whose other fields are interpolated into the text. */
export function translateError(error: unknown, t: TFunction): string {
  return hasTranslation(error)
    ? t(`errors.${error.code}`, {replace: error})
    : t('errors.unexpected');
}
