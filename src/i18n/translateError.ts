import type {TFunction} from 'i18next';

import {AppError} from '@domain/AppError';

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

/** The user's message for an `AppError` or its payload, whose values are interpolated. */
export function translateError(error: unknown, t: TFunction): string {
  const payload = error instanceof AppError ? error.payload : error;
  return hasTranslation(payload)
    ? t(`errors.${payload.code}`, {replace: payload})
    : t('errors.unexpected');
}
