import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after} from 'node:test';

/** Returns a directory that is removed when the test of `testContext` ends, or else after the file's tests. */
export function createTemporaryDirectory(testContext = {after}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'putokaz-test-'));
  testContext.after(() => rmSync(directory, {recursive: true}));
  return directory;
}
