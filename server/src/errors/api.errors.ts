import type {ErrorCode} from './error-code';

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.name = new.target.name;
  }
}

export class InvalidTokenError extends ApiError {
  constructor() {
    super('invalidToken', 'bearer token is missing, unknown or revoked');
  }
}

export class AccountNotFoundError extends ApiError {
  constructor() {
    super('accountNotFound', 'no account has this authKey');
  }
}

export class AccountQuotaExceededError extends ApiError {
  constructor(storedByteCount: bigint, quotaBytes: number) {
    super(
      'accountQuotaExceeded',
      `storedByteCount ${storedByteCount} would exceed quotaBytes ${quotaBytes}`,
    );
  }
}

export class RateLimitExceededError extends ApiError {
  constructor(requestsPerMinute: number) {
    super('rateLimitExceeded', `request rate exceeds requestsPerMinute ${requestsPerMinute}`);
  }
}
