import type {TFunction} from 'i18next';

import {AppError, getErrorCode} from '@domain/AppError';

import {en} from './locales/en';

function hasTranslation(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

/** The user's message for an `AppError` or its payload, whose values are interpolated. */
export function translateError(error: unknown, t: TFunction): string {
  const payload = error instanceof AppError ? error.payload : error;
  const code = getErrorCode(payload);
  return hasTranslation(code) ? t(`errors.${code}`, {replace: payload}) : t('errors.unexpected');
}
