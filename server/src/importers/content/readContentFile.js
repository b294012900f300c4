import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'yaml';

/** Formats one error of an entry returned by `readContentFile`. */
export function formatEntryError({location}, field, message) {
  return `${location}${field ? `, field ${field}` : ''}: ${message}`;
}

/** Formats a zod path, such as `facts[1].en`. */
function formatFieldPath(keys) {
  return keys
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .slice(1);
}

/** Returns `{items}`, or `{reason}` when the file is not a YAML list. */
function parseYamlList(filePath) {
  if (!existsSync(filePath)) {
    return {reason: 'the file does not exist'};
  }
  try {
    const items = parse(readFileSync(filePath, 'utf8'));
    return Array.isArray(items)
      ? {items}
      : {reason: 'expected a list of entries; write [] for none'};
  } catch (error) {
    // The first line has the reason and the position; the others quote the source.
    return {reason: error.message.split(':\n')[0]};
  }
}

/**
 * Reads the YAML list `fileName` and validates each item with `schema`.
 *
 * @returns {{entries: object[], declaredIds: string[], errors: string[]}} Each
 *   valid entry gains a `location`; `declaredIds` also has the ids of invalid ones.
 */
export function readContentFile(contentDirectory, fileName, schema) {
  const {items = [], reason} = parseYamlList(
    path.join(contentDirectory, fileName),
  );
  const errors = reason ? [`${fileName}: ${reason}`] : [];
  const entries = [];

  items.forEach((item, index) => {
    const location = `${fileName}, entry ${item?.id ?? `#${index + 1}`}`;
    const {data, error} = schema.safeParse(item);
    if (data) {
      entries.push({...data, location});
    }
    for (const issue of error?.issues ?? []) {
      errors.push(
        formatEntryError(
          {location},
          formatFieldPath(issue.path),
          issue.message,
        ),
      );
    }
  });
  return {entries, declaredIds: items.map(item => item?.id), errors};
}
