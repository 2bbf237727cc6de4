import {AppError} from '../AppError';
import type {ContainerNameErrorCode} from './containerName';
import type {UndoBlocker} from './undo';

export class ContainerNotFoundError extends AppError {
  constructor(containerId: string) {
    super(`containerId ${containerId} is missing or deleted`, {code: 'containerNotFound'});
  }
}

export class InvalidContainerNameError extends AppError {
  constructor(code: ContainerNameErrorCode) {
    super(`container name failed validation with ${code}`, {code});
  }
}

export class CurrencyLockedError extends AppError {
  constructor(containerId: string) {
    super(`containerId ${containerId} has transactions, so its currencyCode is immutable`, {
      code: 'currencyLocked',
    });
  }
}

export class CurrencyMismatchError extends AppError {
  constructor(containerId: string, currencyCode: string) {
    super(`containerId ${containerId} does not hold currencyCode ${currencyCode}`, {
      code: 'currencyMismatch',
    });
  }
}

export class UnresolvedShortfallError extends AppError {
  constructor(containerId: string, containerName: string) {
    super(`containerId ${containerId} has a shortfall`, {
      code: 'unresolvedShortfall',
      containerName,
    });
  }
}

export class InsufficientHoldingError extends AppError {
  constructor(denominationId: string, quantity: number, availableCount: number) {
    super(
      `quantity ${quantity} exceeds availableCount ${availableCount} for denominationId ${denominationId}`,
      {code: 'insufficientHolding'},
    );
  }
}

export class InvalidQuantityError extends AppError {
  constructor(quantity: number, maxQuantity: number) {
    super(`quantity ${quantity} is not an integer from 0 to ${maxQuantity}`, {
      code: 'invalidQuantity',
    });
  }
}

export class EmptyTransactionError extends AppError {
  constructor() {
    super('transaction has no line with quantity above 0', {code: 'emptyTransaction'});
  }
}

export class InvalidEndpointsError extends AppError {
  constructor(type: string) {
    super(`sourceContainerId and targetContainerId are invalid for type ${type}`, {
      code: 'invalidEndpoints',
    });
  }
}

export class InvalidTotalError extends AppError {
  constructor(type: string, totalMinor: number) {
    super(`totalMinor ${totalMinor} is invalid for type ${type}`, {code: 'invalidTotal'});
  }
}

export class CombinedTotalLimitError extends AppError {
  constructor(currencyCode: string, combinedTotalMinor: number) {
    super(`combinedTotalMinor ${combinedTotalMinor} of ${currencyCode} exceeds the limit`, {
      code: 'combinedTotalLimit',
      currencyCode,
    });
  }
}

export class NoteTooLongError extends AppError {
  constructor(length: number, maxLength: number) {
    super(`note length ${length} exceeds maxLength ${maxLength}`, {code: 'noteTooLong', maxLength});
  }
}

export class TransactionNotFoundError extends AppError {
  constructor(transactionId: string) {
    super(`transactionId ${transactionId} is missing`, {code: 'transactionNotFound'});
  }
}

export class UndoNotAllowedError extends AppError {
  constructor(transactionId: string, {reason}: UndoBlocker) {
    super(`transactionId ${transactionId} cannot be undone: ${reason}`, {code: 'undoNotAllowed'});
  }
}

export class DenominationNotFoundError extends AppError {
  constructor(denominationId: string) {
    super(`denominationId ${denominationId} is missing`, {code: 'denominationNotFound'});
  }
}

export class InvalidAmountError extends AppError {
  constructor(amountMinor: number, maxAmountMinor: number) {
    super(`amountMinor ${amountMinor} is not an integer from 1 to ${maxAmountMinor}`, {
      code: amountMinor > maxAmountMinor ? 'amountTooLarge' : 'amountNotPositive',
    });
  }
}

export class DuplicateDenominationError extends AppError {
  constructor(denominationId: string) {
    super(`denominationId ${denominationId} already exists`, {code: 'duplicateDenomination'});
  }
}

export class DenominationNotRemovableError extends AppError {
  constructor(denominationId: string) {
    super(`denominationId ${denominationId} is a catalog value or is used by a line`, {
      code: 'denominationNotRemovable',
    });
  }
}
