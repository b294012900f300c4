const assert = require('node:assert/strict');
const {test} = require('node:test');
const {parseDistanceKm} = require('./support/parseDistanceKm');
const {setUpTestStack} = require('./support/setUpTestStack');

const KOTOR_LATITUDE = 42.4247;
const EARTH_CIRCUMFERENCE_KM = 2 * Math.PI * 6371;
// The sample data has overview packs, which the map opens at their last level.
const INITIAL_ZOOM = 12;

const stack = setUpTestStack();

const findTiles = page => page.locator('img[data-tile*="/"]');

async function openMapWithCoastOffline(contextOptions) {
  const app = await stack.openApp({
    controls: {permission: 'granted'},
    contextOptions,
  });
  await app.press('Choose map regions');
  await app.download(['guide']);
  await app.download(['coast']);
  await app.goBack();
  await app.press('Start exploring');
  await app.findText('All sights').waitFor();
  await app.setControls({network: 'none'});
  await app.restart();
  await app.openTab('map');
  await findTiles(app.page).first().waitFor();
  return app;
}

test('check 4: downloaded tiles and the position dot render with no network', async () => {
  const {page} = await openMapWithCoastOffline();

  const tileWidth = await findTiles(page)
    .first()
    .evaluate(image => image.decode().then(() => image.naturalWidth));

  assert.equal(tileWidth, 512);
  assert.equal(await page.getByAltText('Your position').count(), 1);
});

test('check 4: Measure is within 1% of the distance to the tapped point', async () => {
  const app = await openMapWithCoastOffline({
    viewport: {width: 800, height: 800},
  });
  // Near 8 km, the shown resolution of 0.1 km is finer than 1%.
  const offsetPx = 285;
  const kmPerPx =
    (EARTH_CIRCUMFERENCE_KM * Math.cos((KOTOR_LATITUDE * Math.PI) / 180)) /
    (256 * 2 ** INITIAL_ZOOM);
  const expectedKm = offsetPx * kmPerPx;

  await app.selectChip('pharmacy');
  await app.press('Measure', 'switch');
  await app.page.mouse.click(400 + offsetPx, 400);

  const measuredKm = parseDistanceKm(
    await app.findByTestId('measurement').innerText(),
  );
  assert.ok(
    Math.abs(measuredKm - expectedKm) <= expectedKm * 0.01,
    `expectedKm=${expectedKm}, measuredKm=${measuredKm}`,
  );
});

test('check 5: with no tiles the map is grey, with pins and the download prompt', async () => {
  const app = await stack.openApp();
  await app.completeSetup();

  await app.openTab('map');

  await app.findText('Download map').waitFor();
  await app.page.locator('img[data-tile="blank"]').first().waitFor();
  assert.equal(await findTiles(app.page).count(), 0);
  assert.ok((await app.page.locator('img[src*="/pin-"]').count()) > 0);
});

test('"Show on map" selects the place, and its card leads back to the page', async () => {
  const app = await stack.openApp();
  await app.completeSetup();
  await app.searchFor('ostrog');
  await app.openPlace('Ostrog Monastery');

  await app.press('Show on map');
  await app.page.getByAltText('Selected point').waitFor();
  await app.openPlace('Ostrog Monastery');

  await app.findControl('heading', 'Ostrog Monastery').waitFor();
  assert.deepEqual(app.pageErrors, []);
});
