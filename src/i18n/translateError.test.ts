import {toErrorPayload} from '@domain/AppError';
import {NoteTooLongError} from '@domain/ledger/errors';

import {createI18n} from './createI18n';
import {translateError} from './translateError';

const {t} = createI18n('en');

it('interpolates the values of an AppError', () => {
  const payload = toErrorPayload(new NoteTooLongError(501, 500));

  expect(translateError(payload, t)).toBe('Keep the note to 500 characters or fewer.');
});

it('replaces the message of an unexpected error', () => {
  const payload = toErrorPayload(new Error('disk I/O error'));

  expect(translateError(payload, t)).toMatch(/^Something went wrong/);
});
