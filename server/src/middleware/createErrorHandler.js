import {isDatabaseUnavailableError} from '../database/databaseErrors.js';

const CLIENT_ERROR_CODES = {
  404: 'not_found',
  413: 'payload_too_large',
  416: 'range_not_satisfiable',
  429: 'rate_limited',
};
const RETRY_AFTER_SECONDS = 5;

// The validator's own message omits the name of an unexpected property.
function formatViolation({path, message}) {
  return `${path}: ${message}`;
}

function describeError(error) {
  if (error.status >= 400 && error.status < 500) {
    return {
      status: error.status,
      code: CLIENT_ERROR_CODES[error.status] ?? 'invalid_request',
      message: error.errors?.map(formatViolation).join('; ') ?? error.message,
    };
  }
  if (isDatabaseUnavailableError(error)) {
    return {
      status: 503,
      code: 'database_unavailable',
      message: 'The database is unavailable; retry later',
    };
  }
  return {status: 500, code: 'internal_error', message: 'Internal error'};
}

export function createErrorHandler(logger) {
  // Express recognises an error handler by its four parameters.
  return function handleError(error, request, response, _next) {
    const {status, code, message} = describeError(error);
    if (status >= 500) {
      logger.error({error}, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (status === 503) {
      response.set('Retry-After', RETRY_AFTER_SECONDS);
    }
    // A failed file response has already set its own type and cache lifetime.
    response.type('json').set('Cache-Control', 'no-store');
    response.status(status).json({code, message});
  };
}
