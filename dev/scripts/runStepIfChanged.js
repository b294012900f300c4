const {readdirSync} = require('node:fs');
const path = require('node:path');
const {hashFiles} = require('./hashFiles');
const {SERVER_DIRECTORY} = require('./paths');

// Every step depends on the server's code, except the part that only answers requests.
const HTTP_ONLY_ENTRIES = ['createApp.js', 'middleware', 'routes'];
const SERVER_CODE_PATHS = [
  ...readdirSync(path.join(SERVER_DIRECTORY, 'src'))
    .filter(name => !HTTP_ONLY_ENTRIES.includes(name))
    .map(name => `server/src/${name}`),
  'server/migrations',
  'server/package-lock.json',
];

/**
 * Calls `step.run()` unless both `step.inputPaths` and `step.readState()` are as
 * the step's last successful run left them. The record is kept in the database,
 * so that it cannot outlive the data it describes.
 */
async function runStepIfChanged({pool, log}, step) {
  await pool.query(
    'CREATE TABLE IF NOT EXISTS development_steps (name text PRIMARY KEY, fingerprint text NOT NULL)',
  );
  const inputHash = hashFiles([...SERVER_CODE_PATHS, ...step.inputPaths]);
  const getFingerprint = async () =>
    JSON.stringify([inputHash, await step.readState()]);

  const {rowCount} = await pool.query(
    'SELECT 1 FROM development_steps WHERE name = $1 AND fingerprint = $2',
    [step.name, await getFingerprint()],
  );
  if (rowCount > 0) {
    log(`${step.name}: unchanged`);
    return;
  }

  log(`${step.name}...`);
  log(await step.run());
  await pool.query(
    `INSERT INTO development_steps (name, fingerprint) VALUES ($1, $2)
     ON CONFLICT (name) DO UPDATE SET fingerprint = $2`,
    [step.name, await getFingerprint()],
  );
}

module.exports = {runStepIfChanged};
