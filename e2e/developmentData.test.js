const assert = require('node:assert/strict');
const {mkdtemp, readdir, rm, writeFile} = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const {after, before, describe, test} = require('node:test');
const {resolveGuideData} = require('../dev/scripts/guideDataDirectory');
const {
  loadGuideData,
  publishOverviewMaps,
} = require('../dev/scripts/loadGuideData');
const {countSamples} = require('../dev/scripts/sampleData');
const {importServerModule} = require('../dev/scripts/serverProject');
const {createDataContext} = require('./support/createDataContext');

const NO_SAMPLES = {places: 0, reviews: 0, ads: 0};

let inputDirectory;
let guideData;

before(async () => {
  inputDirectory = await mkdtemp(path.join(os.tmpdir(), 'putokaz-input-'));
  const {writeSyntheticMontenegro} = await importServerModule(
    'test/support/syntheticMontenegro.js',
  );
  await writeSyntheticMontenegro(
    path.join(inputDirectory, 'montenegro-latest.osm.pbf'),
  );
  guideData = resolveGuideData(inputDirectory);
});

after(() => rm(inputDirectory, {recursive: true}));

async function createContextWithSamples(t) {
  const context = await createDataContext();
  t.after(context.dispose);
  await loadGuideData(context);
  return context;
}

async function importCsvText(context, resourceType, text) {
  const filePath = path.join(inputDirectory, `${resourceType}.csv`);
  await writeFile(filePath, text);
  await context.runServerCommand('import:csv', resourceType, filePath);
}

/** Returns the names of the server scripts that `runSteps(context)` runs. */
async function listScriptsRun(context, runSteps) {
  const scriptNames = [];
  await runSteps({
    ...context,
    runServerCommand(scriptName, ...args) {
      scriptNames.push(scriptName);
      return context.runServerCommand(scriptName, ...args);
    },
  });
  return scriptNames;
}

describe('without an extract', () => {
  let context;

  before(async () => {
    context = await createDataContext();
    await loadGuideData(context);
    await publishOverviewMaps(context);
  });

  after(() => context.dispose());

  test('the samples cover every category', async () => {
    const {CATEGORIES} = await importServerModule('src/categories.js');

    const {rows} = await context.pool.query(
      'SELECT DISTINCT category FROM operator_places',
    );

    assert.deepEqual(
      rows.map(row => row.category).sort(),
      CATEGORIES.toSorted(),
    );
  });

  test('every sample row has the prefix by which it is removed', async () => {
    const {rows} = await context.pool.query(
      'SELECT id FROM operator_places UNION SELECT id FROM reviews UNION SELECT id FROM ads',
    );

    assert.deepEqual(
      rows.filter(row => !row.id.startsWith('putokaz-sample-')),
      [],
    );
  });

  test('a second run imports nothing', async () => {
    assert.deepEqual(await listScriptsRun(context, loadGuideData), [
      'migrate',
      'publish:guide',
    ]);
  });

  test('a second run draws no map', async () => {
    assert.deepEqual(await listScriptsRun(context, publishOverviewMaps), []);
  });

  test('removed artifacts are published again', async () => {
    const expectedFileNames = await readdir(context.artifactDirectory);
    await rm(context.artifactDirectory, {recursive: true});

    await loadGuideData(context);
    await publishOverviewMaps(context);

    assert.deepEqual(
      await readdir(context.artifactDirectory),
      expectedFileNames,
    );
  });

  test('removed rows are imported again', async () => {
    const expectedCounts = await countSamples(context.pool);
    await context.pool.query('TRUNCATE operator_places');

    await loadGuideData(context);

    assert.deepEqual(await countSamples(context.pool), expectedCounts);
  });
});

describe('when real places arrive', () => {
  test('GUIDE_DATA_DIRECTORY removes the samples of an earlier run', async t => {
    const context = await createContextWithSamples(t);

    await loadGuideData({...context, guideData});

    assert.deepEqual(await countSamples(context.pool), NO_SAMPLES);
  });

  test("the server's own import:osm removes the samples", async t => {
    const context = await createContextWithSamples(t);

    await context.runServerCommand('import:osm', guideData.extractPath);

    assert.deepEqual(await countSamples(context.pool), NO_SAMPLES);
  });

  test('a later run without GUIDE_DATA_DIRECTORY adds no sample', async t => {
    const context = await createDataContext();
    t.after(context.dispose);
    await loadGuideData({...context, guideData});

    await loadGuideData(context);

    assert.deepEqual(await countSamples(context.pool), NO_SAMPLES);
  });

  test("an operator's place and its review replace the samples", async t => {
    const context = await createContextWithSamples(t);
    await importCsvText(
      context,
      'places',
      'id,name_local,subcategory,lat,lon\nputokaz-own-cafe,Kafe,cafe,42.425,18.771\n',
    );
    await importCsvText(
      context,
      'reviews',
      'id,place_id,score,created_at\nown-review,putokaz-own-cafe,8,2025-07-14\n',
    );

    await loadGuideData(context);

    const {rows} = await context.pool.query(
      'SELECT id FROM operator_places UNION SELECT id FROM reviews ORDER BY id',
    );
    assert.deepEqual(rows, [{id: 'own-review'}, {id: 'putokaz-own-cafe'}]);
  });
});
