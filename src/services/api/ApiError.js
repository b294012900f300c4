/**
 * `code` is 'network' (no response, including a timeout), 'http' (a status
 * outside 2xx) or 'malformed' (a body that does not match the contract).
 * `status` is null when there was no response. `serverCode` is the `code` of the
 * API's own error body, and is undefined when something else answered.
 */
export class ApiError extends Error {
  constructor(message, {code, status = null, serverCode}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.serverCode = serverCode;
  }
}
