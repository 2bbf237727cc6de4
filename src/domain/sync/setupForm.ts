import {z} from 'zod';

import type {ErrorPayload} from '../AppError';
import {areSecretsEqual, isSecretTooShort} from '../secretText';
import {parseServerUrl} from './serverUrl';
import {parseSyncCode} from './syncCode';
import type {SyncAccountInput} from './syncState';

export type SetupMode = 'start' | 'join';

const fieldsSchema = z.object({
  syncCode: z.string(),
  syncKey: z.string(),
  confirmation: z.string(),
  serverUrl: z.string(),
});

type FieldName = keyof z.infer<typeof fieldsSchema>;

/** `start` ignores `syncCode`, and `join` ignores `confirmation`. Each message is an error code. */
export function createSetupFormSchema(mode: SetupMode, isHttpsRequired: boolean) {
  return fieldsSchema.transform((fields, context): SyncAccountInput => {
    function addIssue(fieldName: FieldName, errorCode: string) {
      context.addIssue({code: 'custom', path: [fieldName], message: errorCode});
    }

    const syncCode = parseSyncCode(fields.syncCode);
    if (mode === 'join' && syncCode === null) {
      addIssue('syncCode', 'syncCodeInvalid');
    }

    const {syncKey, confirmation} = fields;
    if (isSecretTooShort(syncKey)) {
      addIssue('syncKey', 'syncKeyTooShort');
    }
    if (mode === 'start' && !areSecretsEqual(syncKey, confirmation)) {
      addIssue('confirmation', 'syncKeyMismatch');
    }

    const address = parseServerUrl(fields.serverUrl, isHttpsRequired);
    if (!address.isValid) {
      addIssue('serverUrl', address.error.code);
      return z.NEVER;
    }
    return {serverUrl: address.serverUrl, syncCode: syncCode ?? '', syncKey};
  });
}

/** The field that a failed request points to, or null when no field is at fault. */
export function findFieldError({code}: ErrorPayload): {fieldName: FieldName; code: string} | null {
  switch (code) {
    case 'syncAccountNotFound':
      return {fieldName: 'syncKey', code};
    case 'syncTimedOut':
    case 'syncUnreachable':
      return {fieldName: 'serverUrl', code: 'serverUrlUnreachable'};
    case 'syncUnexpectedResponse':
      return {fieldName: 'serverUrl', code: 'serverUrlNotSyncServer'};
    default:
      return null;
  }
}
