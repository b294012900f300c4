const {readFile} = require('node:fs/promises');
const path = require('node:path');
const {PROJECT_DIRECTORY} = require('./paths');

const SAMPLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/sampleData');
const SAMPLE_ID_PATTERN = 'putokaz-sample-%';
const RESOURCE_TYPES = ['places', 'reviews', 'ads'];

/** True when the database has a place from an extract or from an operator's own CSV file. */
async function hasImportedPlaces(pool) {
  const {rowCount} = await pool.query(
    'SELECT 1 FROM places WHERE NOT is_editorial AND id NOT LIKE $1 LIMIT 1',
    [SAMPLE_ID_PATTERN],
  );
  return rowCount > 0;
}

async function removeSamples(pool) {
  await pool.query(
    await readFile(path.join(SAMPLE_DIRECTORY, 'removeSamples.sql'), 'utf8'),
  );
  await pool.query('CALL remove_samples()');
}

async function replaceSamples({pool, runServerCommand}) {
  await removeSamples(pool);
  const outputs = [];
  for (const resourceType of RESOURCE_TYPES) {
    const filePath = path.join(SAMPLE_DIRECTORY, `${resourceType}.csv`);
    outputs.push(await runServerCommand('import:csv', resourceType, filePath));
  }
  return outputs.join('\n');
}

async function countSamples(pool) {
  const {rows} = await pool.query(
    `SELECT (SELECT count(*)::integer FROM operator_places WHERE id LIKE $1) AS places,
       (SELECT count(*)::integer FROM reviews WHERE id LIKE $1) AS reviews,
       (SELECT count(*)::integer FROM ads WHERE id LIKE $1) AS ads`,
    [SAMPLE_ID_PATTERN],
  );
  return rows[0];
}

module.exports = {
  SAMPLE_DIRECTORY,
  countSamples,
  hasImportedPlaces,
  removeSamples,
  replaceSamples,
};
