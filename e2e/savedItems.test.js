const assert = require('node:assert/strict');
const {test} = require('node:test');
const {setUpTestStack} = require('./support/setUpTestStack');

const stack = setUpTestStack(() => ({publishMaps: false}));

async function openSavedWithDeletedFavourite() {
  const app = await stack.openApp();
  await app.completeSetup();
  await app.openPlace('Kotor Old Town');
  await app.press('Add to favourites');
  await app.goBack();
  await app.openTab('saved');

  const {mouse} = app.page;
  await app.findByTestId('favourite-row').hover({position: {x: 300, y: 40}});
  const {y} = await app.findByTestId('favourite-row').boundingBox();
  await mouse.down();
  await mouse.move(40, y + 40, {steps: 15});
  await mouse.up();
  await app.findText('Removed from favourites').waitFor();
  return app;
}

test('a swipe deletes a favourite and does not open it', async () => {
  const app = await openSavedWithDeletedFavourite();

  await app.findText('Tap the heart on any place to save it.').waitFor();

  assert.equal(await app.findControl('button', 'Show on map').count(), 0);
});

test('a favourite restored by Undo opens on a tap', async () => {
  const app = await openSavedWithDeletedFavourite();

  await app.press('Undo');
  await app.findByTestId('favourite-row').getByText('Kotor Old Town').click();

  await app.findControl('button', 'Remove from favourites').waitFor();
  assert.deepEqual(app.pageErrors, []);
});
