/**
 * Any failed API call. `code` is the server's error code, or one of the client's own:
 * `network_error`, `timeout`, `invalid_response` and `http_error` (an error without a code).
 */
export class ApiError extends Error {
  constructor({ code, message, status = null, retryAfterSeconds = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns the code of an ApiError. Every other failure of a service comes from device storage. */
export function getErrorCode(error) {
  return error instanceof ApiError ? error.code : 'storage_error';
}
