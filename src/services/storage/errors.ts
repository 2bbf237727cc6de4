import {AppError} from '@domain/AppError';

export class RecordsUnreadableError extends AppError {
  constructor(cause: string) {
    super(`database cannot be opened: ${cause}`, {code: 'recordsUnreadable'});
  }
}
