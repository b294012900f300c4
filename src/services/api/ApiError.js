/**
 * `code` is 'network' (no response, including a timeout), 'http' (a status
 * outside 2xx) or 'malformed' (a body that does not match the contract).
 * `status` is null when there was no response.
 */
export class ApiError extends Error {
  constructor(message, {code, status = null}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}
