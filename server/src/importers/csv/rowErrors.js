import {InputError} from '../../InputError.js';
import {sanitizeLine} from '../../sanitizeText.js';

const MAX_LISTED_ERROR_COUNT = 20;
const MAX_QUOTED_LENGTH = 60;

/** Quotes a cell for an error message. */
export function quoteValue(value) {
  const text = sanitizeLine(String(value));
  return text.length > MAX_QUOTED_LENGTH
    ? `"${text.slice(0, MAX_QUOTED_LENGTH)}…"`
    : `"${text}"`;
}

/** An error in one row. `column` is a name or a 1-based number, and is absent for the whole row. */
export class RowError extends InputError {
  constructor({rowNumber, column, reason}) {
    super(`Row ${rowNumber}${column ? `, column ${column}` : ''}: ${reason}`);
  }
}

/** Maps `rows`, and throws one `InputError` that lists the `RowError` of every invalid row. */
export function mapRows(rows, convertRow) {
  const messages = [];
  const results = [];
  for (const row of rows) {
    try {
      results.push(convertRow(row));
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      messages.push(error.message);
    }
  }
  if (messages.length > MAX_LISTED_ERROR_COUNT) {
    const omittedCount = messages.splice(MAX_LISTED_ERROR_COUNT).length;
    messages.push(`More rows with errors: ${omittedCount}`);
  }
  if (messages.length > 0) {
    throw new InputError(messages.join('\n'));
  }
  return results;
}
