import pino from 'pino';

// pg errors carry more fields, such as `detail`, that quote the values of a row.
function serializeError({name, code, message, stack}) {
  return {name, code, message, stack};
}

/** Writes JSON lines to `destination`, which defaults to standard output. */
export function createLogger(level, destination) {
  return pino({level, serializers: {error: serializeError}}, destination);
}
