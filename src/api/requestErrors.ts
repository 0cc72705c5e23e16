import {HttpStatusCode, isAxiosError} from 'axios';

import {AppError, type ErrorCode} from '../utils/errors';
import type {components} from './schema';

type ErrorResponse = components['schemas']['ErrorResponse'];
type ServerErrorCode = ErrorResponse['error']['code'];

const CODES_BY_SERVER_CODE: Partial<Record<ServerErrorCode, ErrorCode>> = {
  account_deleted: 'accountDeleted',
  code_expired: 'codeExpired',
  invalid_code: 'invalidCode',
  invalid_credentials: 'invalidCredentials',
  invalid_refresh_token: 'sessionExpired',
  mail_unavailable: 'mailUnavailable',
  unauthorized: 'sessionExpired',
};

const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  [HttpStatusCode.BadRequest]: 'invalidInput',
  [HttpStatusCode.PayloadTooLarge]: 'invalidInput',
  [HttpStatusCode.UnprocessableEntity]: 'invalidInput',
  [HttpStatusCode.TooManyRequests]: 'rateLimited',
};

/** Converts an axios error to an AppError, which holds no token or request body. */
export function convertRequestError(error: unknown): unknown {
  // A proxy's error page has no `error` property.
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return error;
  }
  const message = `Request to ${error.config?.url} failed: ${error.message}`;
  if (!error.response) {
    return new AppError('offline', message);
  }
  const serverCode = error.response.data?.error?.code;
  const code =
    (serverCode && CODES_BY_SERVER_CODE[serverCode]) ??
    CODES_BY_STATUS[error.response.status] ??
    'server';
  return new AppError(code, message);
}
