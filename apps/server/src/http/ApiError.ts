import type { ErrorCode, FieldErrors } from '@escape-room/contract';

interface ApiErrorOptions extends ErrorOptions {
  fieldErrors?: FieldErrors;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fieldErrors: FieldErrors | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.fieldErrors = options.fieldErrors;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** description completes a sentence that starts with fieldName. */
export function createFieldError(fieldName: string, description: string): ApiError {
  return new ApiError('invalid_input', `${fieldName} ${description}`, {
    fieldErrors: { [fieldName]: [description] },
  });
}

/** Also used for a resource that exists but is not the caller's. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} not found`);
}
