import {AppError} from '@domain/AppError';

export class RecordsUnreadableError extends AppError {
  constructor(cause: string) {
    super(`database cannot be opened: ${cause}`, {code: 'recordsUnreadable'});
  }
}

export class EraseFailedError extends AppError {
  constructor(cause: string) {
    super(`database cannot be erased: ${cause}`, {code: 'eraseFailed'});
  }
}
