import {createContext, useContext} from 'react';

import type {createDateFormatter} from './createDateFormatter';
import type {createMoneyFormatter} from './createMoneyFormatter';

/** Formats for the user's locale, and masks amounts and counts while "Hide amounts" is on. */
export type Formatter = ReturnType<typeof createMoneyFormatter> &
  ReturnType<typeof createDateFormatter>;

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (formatter === null) {
    throw new Error('useFormatter requires a FormatterContext provider');
  }
  return formatter;
}
