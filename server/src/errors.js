import { hasFieldErrors } from '@naranhi/domain';

/** An expected failure. The app translates `code` and the values of `fieldErrors`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, fieldErrors = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName) {
    super(404, 'not_found', `${resourceName} was not found`);
  }
}

export class ValidationError extends ApiError {
  constructor(fieldErrors) {
    const details = Object.entries(fieldErrors).map(([field, code]) => `${field} (${code})`);
    super(400, 'validation_failed', `Invalid fields: ${details.join(', ')}`, fieldErrors);
  }
}

/** Throws a 400 if the result of a domain validator holds an error. */
export function assertValid(fieldErrors) {
  if (hasFieldErrors(fieldErrors)) throw new ValidationError(fieldErrors);
}
