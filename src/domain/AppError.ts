type ErrorValues = Record<string, string | number>;

/** The serializable form of an error. `code` selects the translated message. */
export type ErrorPayload = ErrorValues & {code: string};

/** An expected failure that the UI explains to the user. */
export abstract class AppError extends Error {
  readonly payload: ErrorPayload;

  protected constructor(message: string, payload: ErrorPayload) {
    super(message);
    this.name = new.target.name;
    this.payload = payload;
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function toErrorPayload(error: unknown): ErrorPayload {
  if (error instanceof AppError) {
    return error.payload;
  }
  return {code: 'unexpected', message: getErrorMessage(error)};
}

/** The `code` of an error payload, or 'unexpected' for a value that has none. */
export function getErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'unexpected';
}
