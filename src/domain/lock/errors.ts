import {AppError} from '../AppError';
import {MAX_PIN_LENGTH, MIN_PIN_LENGTH} from './pin';

export class InvalidPinError extends AppError {
  constructor() {
    super(`pin is not ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`, {code: 'invalidPin'});
  }
}

export class WrongPinError extends AppError {
  constructor() {
    super('pin does not match pinHash', {code: 'wrongPin'});
  }
}

export class PinLockoutError extends AppError {
  constructor(remainingMs: number) {
    super(`PIN entry is locked out for remainingMs ${remainingMs}`, {code: 'pinLockout'});
  }
}

export class PinHashUnreadableError extends AppError {
  constructor(cause: string) {
    super(`pinHash cannot be read: ${cause}`, {code: 'pinHashUnreadable'});
  }
}

export class PinAttemptNotStoredError extends AppError {
  constructor() {
    super('failedPinAttempts cannot be stored on a full disk', {code: 'pinAttemptNotStored'});
  }
}
