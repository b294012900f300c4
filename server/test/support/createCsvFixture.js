import {randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {importCsv} from '../../src/importers/csv/importCsv.js';
import {createServerFixture} from './createServerFixture.js';

const NOW = Date.parse('2027-07-14T10:00:00Z');

/** Adds `importLines(...lines)` for `resourceType`, and `selectRows(sql)`, to a server fixture. */
export async function createCsvFixture(testContext, resourceType) {
  const {pool, directory} = await createServerFixture(testContext);
  return {
    pool,
    async importLines(...lines) {
      const filePath = path.join(directory, `${randomUUID()}.csv`);
      await writeFile(filePath, lines.join('\n'));
      return importCsv({pool, resourceType, filePath, now: NOW});
    },
    async selectRows(sql) {
      return (await pool.query({text: sql, rowMode: 'array'})).rows;
    },
  };
}
