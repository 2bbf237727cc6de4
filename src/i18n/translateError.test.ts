import {NoteTooLongError} from '@domain/ledger/errors';

import {createI18n} from './createI18n';
import {translateError} from './translateError';

const {t} = createI18n('en');

it('interpolates the values of an AppError', () => {
  const error = new NoteTooLongError(501, 500);

  expect(translateError(error, t)).toBe('Keep the note to 500 characters or fewer.');
});

it('replaces the message of an unexpected error', () => {
  const error = new Error('disk I/O error');

  expect(translateError(error, t)).toMatch(/^Something went wrong/);
});
