/** `code` is the server's error code, or `offline` or `timeout` when no response arrived. */
export class ApiError extends Error {
  constructor({ code, status = null, fieldErrors = {} }) {
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
  }

  /** True if the same request can succeed later. */
  get isTransient() {
    return this.status === null || this.status >= 500 || [408, 429].includes(this.status);
  }
}

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT', 'ERR_CANCELED'];

export function convertAxiosError({ response, code }) {
  if (!response)
    return new ApiError({ code: TIMEOUT_CODES.includes(code) ? 'timeout' : 'offline' });
  return new ApiError({
    code: response.data?.code ?? 'internal_error',
    status: response.status,
    fieldErrors: response.data?.fieldErrors,
  });
}
