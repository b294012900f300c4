// The extract is imported and published, the app downloads it, and Explore works with no network.
const assert = require('node:assert/strict');
const {mkdtemp, rm} = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const {after, test} = require('node:test');
const {importServerModule} = require('../dev/scripts/serverProject');
const {parseDistanceKm} = require('./support/parseDistanceKm');
const {setUpTestStack} = require('./support/setUpTestStack');

let syntheticDataDirectory;

async function writeSyntheticData() {
  const {writeSyntheticMontenegro} = await importServerModule(
    'test/support/syntheticMontenegro.js',
  );
  syntheticDataDirectory = await mkdtemp(
    path.join(os.tmpdir(), 'putokaz-extract-'),
  );
  await writeSyntheticMontenegro(
    path.join(syntheticDataDirectory, 'montenegro-latest.osm.pbf'),
  );
  return syntheticDataDirectory;
}

const stack = setUpTestStack(async () => ({
  guideDataDirectory:
    process.env.GUIDE_DATA_DIRECTORY || (await writeSyntheticData()),
  publishMaps: false,
}));

after(
  () => syntheticDataDirectory && rm(syntheticDataDirectory, {recursive: true}),
);

test('after a restart with no network, Explore lists the pharmacies of Kotor by distance', async () => {
  const app = await stack.openApp();
  await app.completeSetup();
  await app.setControls({network: 'none'});
  await app.restart();

  await app.selectChip('pharmacy');
  await app.findText(/^\d+ places$/).waitFor();

  const rowTexts = await app.listRowTexts();
  const distancesKm = rowTexts.map(parseDistanceKm);
  rowTexts
    .slice(0, 3)
    .forEach(rowText => assert.match(rowText, /Pharmacy\s·\sKotor/));
  assert.deepEqual(
    distancesKm,
    distancesKm.toSorted((a, b) => a - b),
  );
  assert.ok(distancesKm[0] <= 0.5, `nearest distanceKm=${distancesKm[0]}`);
  assert.deepEqual(app.pageErrors, []);
});

test('the guide downloads again after it was deleted', async () => {
  const app = await stack.openApp();
  await app.press('Choose map regions');
  await app.download(['guide']);
  await app.press('Delete: Guide data');
  await app.press('Delete');

  await app.download(['guide']);
  await app.goBack();
  await app.press('Start exploring');

  await app.findText('All sights').waitFor();
  assert.deepEqual(app.pageErrors, []);
});
