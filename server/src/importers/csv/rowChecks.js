import {createHash} from 'node:crypto';
import {quoteValue, RowError} from './rowErrors.js';

const DIGEST_LENGTH = 16;

/** The id of a row that has none. Equal `keyValues` give the same id in every import. */
export function deriveId(prefix, keyValues) {
  const hash = createHash('sha256').update(JSON.stringify(keyValues));
  return `${prefix}-${hash.digest('hex').slice(0, DIGEST_LENGTH)}`;
}

/** Returns `assertUnique(rowNumber, key)`, which throws when an earlier row had `key`. */
export function createUniquenessCheck(column, advice = 'Keep one of them.') {
  const rowNumberByKey = new Map();
  return function assertUnique(rowNumber, key) {
    if (rowNumberByKey.has(key)) {
      const reason = `repeats row ${rowNumberByKey.get(key)}. ${advice}`;
      throw new RowError({rowNumber, column, reason});
    }
    rowNumberByKey.set(key, rowNumber);
  };
}

export function assertPresent({rowNumber, values}, columns, purpose) {
  const column = columns.find(name => (values[name] ?? null) === null);
  if (column) {
    const reason = `a value is required ${purpose}`;
    throw new RowError({rowNumber, column, reason});
  }
}

export function assertDateOrder({rowNumber, values}) {
  if (values.end_date < values.start_date) {
    const reason = `${values.end_date} is before start_date ${values.start_date}`;
    throw new RowError({rowNumber, column: 'end_date', reason});
  }
}

/**
 * Returns `resolveTownId(row)`, which reads the `town_id` cell as an id or as a
 * name in any language, and returns undefined for an empty cell.
 */
export function createTownResolver(towns) {
  const townIds = new Set(towns.map(town => town.id));
  return function resolveTownId({rowNumber, values}) {
    const text = values.town_id?.toLowerCase();
    if (text === undefined || townIds.has(text)) {
      return text;
    }
    const matchingIds = towns
      .filter(town =>
        [town.name, town.nameRu, town.nameEn].some(
          name => name.toLowerCase() === text,
        ),
      )
      .map(town => town.id);
    if (matchingIds.length === 1) {
      return matchingIds[0];
    }
    const reason =
      matchingIds.length === 0
        ? `no town has the id or name ${quoteValue(values.town_id)}`
        : `${quoteValue(values.town_id)} is ambiguous; write ${matchingIds.join(' or ')}`;
    throw new RowError({rowNumber, column: 'town_id', reason});
  };
}
