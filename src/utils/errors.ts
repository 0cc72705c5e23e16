export type ErrorCode =
  | 'accountDeleted'
  | 'codeExpired'
  | 'invalidCode'
  | 'invalidCredentials'
  | 'invalidInput'
  | 'mailUnavailable'
  | 'offline'
  | 'rateLimited'
  | 'server'
  | 'sessionExpired'
  | 'storage'
  | 'unknown';

/** An expected failure. Screens map `code` to text; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

/** A rejection handler for calls to the key-value storage and the token storage. */
export function throwStorageError(error: unknown): never {
  throw new AppError('storage', `Storage access failed: ${String(error)}`);
}
