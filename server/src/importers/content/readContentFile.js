import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseDocument} from 'yaml';
import {z} from 'zod';

/** Formats one fault of an entry returned by `readContentFile`. */
export function formatFault({location}, field, message) {
  return `${location}${field ? `, field ${field}` : ''}: ${message}`;
}

function parseYamlList(filePath) {
  if (!existsSync(filePath)) {
    return {messages: ['the file does not exist']};
  }
  const document = parseDocument(readFileSync(filePath, 'utf8'));
  if (document.errors.length > 0) {
    // The first line has the reason and the position; the others quote the source.
    return {
      messages: document.errors.map(error => error.message.split(':\n')[0]),
    };
  }
  const items = document.toJS();
  return Array.isArray(items)
    ? {items, messages: []}
    : {messages: ['expected a list of entries; write [] for none']};
}

/**
 * Reads the YAML list `fileName` and validates each item with `schema`.
 *
 * @returns {{entries: object[], declaredIds: string[], faults: string[]}} Each
 *   valid entry gains a `location`; `declaredIds` also has the ids of invalid ones.
 */
export function readContentFile(contentDirectory, fileName, schema) {
  const {items = [], messages} = parseYamlList(
    path.join(contentDirectory, fileName),
  );
  const faults = messages.map(message => `${fileName}: ${message}`);
  const entries = [];

  items.forEach((item, index) => {
    const location = `${fileName}, entry ${item?.id ?? `#${index + 1}`}`;
    const {data, error} = schema.safeParse(item);
    if (data) {
      entries.push({...data, location});
    }
    for (const issue of error?.issues ?? []) {
      faults.push(
        formatFault({location}, z.core.toDotPath(issue.path), issue.message),
      );
    }
  });
  return {entries, declaredIds: items.map(item => item?.id), faults};
}
