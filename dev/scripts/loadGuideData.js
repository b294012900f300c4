// The data steps of `npm run dev` and of the end-to-end tests. Each function takes
// `context`: {pool, artifactDirectory, guideData, runServerCommand, log}.
const {existsSync} = require('node:fs');
const path = require('node:path');
const {runStepIfChanged} = require('./runStepIfChanged');
const {
  SAMPLE_DIRECTORY,
  countSamples,
  hasImportedPlaces,
  removeSamples,
  replaceSamples,
} = require('./sampleData');

const REGION_COUNT = 3;
const TOWNS_PATH = 'server/content/towns.yaml';
const OUTLINE_PATH = 'server/content/outline.json';

async function countRows(pool, tableName) {
  const {rows} = await pool.query(`SELECT count(*)::integer FROM ${tableName}`);
  return rows[0].count;
}

/** Returns the names of the published map packs that are in the artifact directory. */
async function listMapPackFiles({pool, artifactDirectory}) {
  const {rows} = await pool.query(
    "SELECT file_name FROM artifacts WHERE id <> 'guide' ORDER BY id",
  );
  return rows
    .map(row => row.file_name)
    .filter(fileName => existsSync(path.join(artifactDirectory, fileName)));
}

// The renderer draws its most detailed tiles around places.
async function hashPlaceLocations(pool) {
  const {rows} = await pool.query(
    `SELECT md5(string_agg(concat_ws(',', subcategory, lat, lon), ';' ORDER BY id)) FROM places`,
  );
  return rows[0].md5;
}

async function importGuideData(context) {
  const {extractPath, photoDirectory} = context.guideData;
  await runStepIfChanged(context, {
    name: 'Importing the extract',
    // Imported places are assigned to the editorial towns.
    inputPaths: [extractPath, TOWNS_PATH],
    readState: () => countRows(context.pool, 'osm_places'),
    run: () => context.runServerCommand('import:osm', extractPath),
  });
  if (photoDirectory) {
    await runStepIfChanged(context, {
      name: 'Importing photos',
      inputPaths: [photoDirectory],
      readState: () => countRows(context.pool, 'photos'),
      run: () => context.runServerCommand('import:photos', photoDirectory),
    });
  }
}

/** Migrates, imports and publishes the guide. Samples are loaded only where no real business is. */
async function loadGuideData(context) {
  const {pool, guideData, runServerCommand, log} = context;
  log(await runServerCommand('migrate'));
  await runStepIfChanged(context, {
    name: 'Importing editorial content',
    inputPaths: ['server/content'],
    readState: () => countRows(pool, 'editorial_places'),
    run: () => runServerCommand('import:content'),
  });
  if (guideData) {
    await importGuideData(context);
  }

  const hasSamples = !guideData && !(await hasImportedPlaces(pool));
  if (hasSamples) {
    await runStepIfChanged(context, {
      name: 'Importing sample data',
      inputPaths: [SAMPLE_DIRECTORY],
      readState: () => countSamples(pool),
      run: () => replaceSamples(context),
    });
  } else {
    await removeSamples(pool);
  }

  // The guide also depends on the date and on moderation. It keeps its version when its bytes are the same.
  log(await runServerCommand('publish:guide'));
  return {hasSamples};
}

/** Publishes the overview maps, unless they would replace street maps. */
async function publishOverviewMaps(context) {
  const hasExtract = (await countRows(context.pool, 'osm_places')) > 0;
  if (hasExtract && (await listMapPackFiles(context)).length === REGION_COUNT) {
    return;
  }
  await runStepIfChanged(context, {
    name: 'Drawing overview maps',
    inputPaths: [OUTLINE_PATH, TOWNS_PATH],
    readState: () => listMapPackFiles(context),
    run: () => context.runServerCommand('publish:maps'),
  });
}

function publishStreetMaps(context) {
  const {extractPath} = context.guideData;
  return runStepIfChanged(context, {
    name: 'Drawing street maps',
    inputPaths: [extractPath, OUTLINE_PATH, TOWNS_PATH],
    readState: async () => [
      await listMapPackFiles(context),
      await hashPlaceLocations(context.pool),
    ],
    run: () => context.runServerCommand('publish:maps', extractPath),
  });
}

module.exports = {loadGuideData, publishOverviewMaps, publishStreetMaps};
