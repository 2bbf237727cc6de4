import {type AxiosResponse, HttpStatusCode} from 'axios';
import {z} from 'zod';

import {
  AccountNotFoundError,
  InvalidTokenError,
  QuotaExceededError,
  RateLimitError,
  RequestRejectedError,
  ServerUnreachableError,
  UnexpectedResponseError,
} from '@domain/sync/errors';

import type {components} from './schema.generated';

// A mistyped address or a captive portal answers with anything, so every body is validated.

type Schemas = components['schemas'];

const registrationSchema: z.ZodType<Schemas['RegisterDeviceResponse']> = z.object({
  token: z.string(),
});

const syncPageSchema: z.ZodType<Schemas['SyncPage']> = z.object({
  records: z.array(
    z.object({
      id: z.string(),
      updatedAt: z.string(),
      state: z.enum(['active', 'undone', 'deleted']),
      ciphertext: z.string(),
    }),
  ),
  cursor: z.string(),
  hasMore: z.boolean(),
  isResetRequired: z.boolean(),
});

const rejectionSchema = z.object({
  code: z.enum([
    'accountNotFound',
    'accountQuotaExceeded',
    'duplicateRecordId',
    'invalidRequest',
    'recordTooLarge',
    'requestTooLarge',
    'tooManyRecords',
  ] satisfies Schemas['ErrorCode'][]),
});

function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new UnexpectedResponseError(result.error.message);
  }
  return result.data;
}

export function parseRegistration(body: unknown): Schemas['RegisterDeviceResponse'] {
  return parseBody(registrationSchema, body);
}

export function parseSyncPage(body: unknown): Schemas['SyncPage'] {
  return parseBody(syncPageSchema, body);
}

export function assertSuccessStatus(
  {status, data}: AxiosResponse<unknown>,
  {hasToken}: {hasToken: boolean},
): void {
  if (status >= HttpStatusCode.Ok && status < HttpStatusCode.MultipleChoices) {
    return;
  }
  if (status >= HttpStatusCode.InternalServerError) {
    throw new ServerUnreachableError(`status ${status}`);
  }
  if (status === HttpStatusCode.TooManyRequests) {
    throw new RateLimitError();
  }
  if (hasToken && (status === HttpStatusCode.Unauthorized || status === HttpStatusCode.Forbidden)) {
    throw new InvalidTokenError();
  }

  const {code} = parseBody(rejectionSchema, data);
  switch (code) {
    case 'accountNotFound':
      throw new AccountNotFoundError();
    case 'accountQuotaExceeded':
      throw new QuotaExceededError();
    default:
      throw new RequestRejectedError(code);
  }
}
