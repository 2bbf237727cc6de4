import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {showErrorToast} from '@components/toast';
import {translateError} from '@i18n/translateError';

/** Returns a function that shows the translated message of an error in a toast. */
export function useErrorToast() {
  const {t} = useTranslation();
  return useCallback((error: unknown) => showErrorToast(translateError(error, t)), [t]);
}
