import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

/** The text of every JavaScript file under `directory`, which is relative to src/. */
export function readSourceFiles(directory = '.') {
  const directoryPath = path.join(SOURCE_DIRECTORY, directory);
  return readdirSync(directoryPath, {recursive: true})
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => readFileSync(path.join(directoryPath, fileName), 'utf8'));
}

/** The distinct values of the first group of the global `pattern` in `texts`. */
export function listMatches(texts, pattern) {
  return [
    ...new Set(
      texts.flatMap(text => [...text.matchAll(pattern)].map(match => match[1])),
    ),
  ];
}
