import {AppError} from '../AppError';

export class OfflineError extends AppError {
  constructor() {
    super('the device has no network connection', {code: 'syncOffline'});
  }
}

export class RequestTimeoutError extends AppError {
  constructor(timeoutMs: number) {
    super(`request exceeded timeoutMs ${timeoutMs}`, {code: 'syncTimedOut'});
  }
}

export class ServerUnreachableError extends AppError {
  constructor(cause: string) {
    super(`sync server is unreachable: ${cause}`, {code: 'syncUnreachable'});
  }
}

export class UnexpectedResponseError extends AppError {
  constructor(cause: string) {
    super(`response violates the sync protocol: ${cause}`, {code: 'syncUnexpectedResponse'});
  }
}

/** The first one in a sync causes a full resync, so only a repeated one reaches the user. */
export class ResetRequiredError extends UnexpectedResponseError {
  constructor() {
    super('isResetRequired is true');
  }
}

export class RequestRejectedError extends AppError {
  constructor(serverErrorCode: string) {
    super(`server rejected the request with code ${serverErrorCode}`, {
      code: 'syncRejected',
      serverErrorCode,
    });
  }
}

export class RateLimitError extends AppError {
  constructor() {
    super('server responded with status 429', {code: 'syncRateLimited'});
  }
}

export class QuotaExceededError extends AppError {
  constructor() {
    super('the pushed records exceed the account quota', {code: 'syncQuotaExceeded'});
  }
}

export class InvalidTokenError extends AppError {
  constructor() {
    super('server refused the device token', {code: 'syncAccountMissing'});
  }
}

export class AccountNotFoundError extends AppError {
  constructor() {
    super('no account has this authKey', {code: 'syncAccountNotFound'});
  }
}

export class UnreadableRecordError extends AppError {
  constructor(cause: string) {
    super(`staged record is unreadable: ${cause}`, {code: 'syncRecordUnreadable'});
  }
}

export class NewerRecordError extends AppError {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds supportedVersion ${supportedVersion}`, {
      code: 'syncRecordNewer',
    });
  }
}

export class SyncCancelledError extends AppError {
  constructor() {
    super('sync was cancelled', {code: 'syncCancelled'});
  }
}

export class MissingCredentialsError extends AppError {
  constructor() {
    super('syncCredentials are missing from the secret store', {code: 'syncNotConnected'});
  }
}

export class ExistingCredentialsError extends AppError {
  constructor() {
    super('the secret store already has syncCredentials', {code: 'syncAlreadyConnected'});
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function assertNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new SyncCancelledError();
  }
}
