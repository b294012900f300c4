const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// SQLSTATE classes: connection exception, insufficient resources, and operator
// intervention, which includes a shutdown and a statement timeout.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57)[0-9A-Z]{3}$/;
// pg gives its own connection and timeout errors no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;
// undefined_table and undefined_column.
const MISSING_SCHEMA_STATES = ['42P01', '42703'];

export function isDatabaseUnavailableError(error) {
  return (
    NETWORK_ERROR_CODES.includes(error.code) ||
    // The socket file of a stopped server is gone.
    error.syscall === 'connect' ||
    UNAVAILABLE_STATE_PATTERN.test(error.code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}

export function isMissingSchemaError(error) {
  return MISSING_SCHEMA_STATES.includes(error.code);
}
