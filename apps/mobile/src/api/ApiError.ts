import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode, type FieldErrors } from '@escape-room/contract';

/** `offline`: the device has no network. `unreachable`: it has, but the API did not reply. */
type ApiErrorCode = ErrorCode | 'offline' | 'unreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fieldErrors: FieldErrors;

  constructor(code: ApiErrorCode, message: string, fieldErrors: FieldErrors = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

/** True for a 4xx reply. After any other failure the request may have taken effect. */
export function isClientError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code !== 'offline' && code !== 'unreachable' && HTTP_STATUS_BY_ERROR_CODE[code] < 500;
}

/** True if the id or token in the request's path is unknown, or malformed as in a truncated link. */
export function isNotFoundError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'not_found' || code === 'invalid_input';
}
