const assert = require('node:assert/strict');
const {test} = require('node:test');
const {setUpTestStack} = require('./support/setUpTestStack');

const VENUE_NAME = 'Sleepy Octopus Tavern';
const REVIEW_TEXT = 'Slow service & <b>cold</b> soup; "never again".';
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const stack = setUpTestStack(() => ({publishMaps: false}));

async function readRating(app) {
  return {
    rating: parseFloat(await app.findText(/ out of 10$/).innerText()),
    ratingCount: parseInt(await app.findText(/^\d+ ratings?$/).innerText(), 10),
  };
}

test('a review written offline is sent, approved, shown and counted in the next guide', async t => {
  const app = await stack.openApp({isoTime: new Date().toISOString()});
  await app.completeSetup();
  await app.setControls({network: 'none'});
  await app.searchFor(VENUE_NAME);
  await app.openPlace(VENUE_NAME);
  const previous = await readRating(app);

  await t.test('offline it waits in the queue', async () => {
    await app.press('Rate this place');
    await app.press('1 out of 10', 'radio');
    await app.findControl('textbox', 'Review, optional').fill(REVIEW_TEXT);
    await app.press('Send review');

    await app.findText('Waiting to be sent').waitFor();
    assert.match(
      await stack.runServerCommand('list:reviews'),
      /No pending reviews/,
    );
  });

  await t.test('on reconnection it is sent once', async () => {
    await app.setControls({network: 'wifi'});

    await app.findText('Pending approval').waitFor();
    assert.equal(
      (await stack.runServerCommand('list:reviews')).match(UUID_PATTERN).length,
      1,
    );
  });

  await t.test(
    'after approval, Refresh shows it among the reviews',
    async () => {
      const [reviewId] = (await stack.runServerCommand('list:reviews')).match(
        UUID_PATTERN,
      );
      await stack.runServerCommand('approve:review', reviewId);

      await app.press('Refresh reviews');

      await app.findText('A traveller').waitFor();
      assert.ok(await app.findText(REVIEW_TEXT).isVisible());
    },
  );

  await t.test('after a guide update the rating includes it', async () => {
    await stack.runServerCommand('publish:guide');
    await app.restart();
    await app.press(/Open Downloads/, 'link');
    await app.download(['guide'], 'downloads.update');
    await app.goBack();
    await app.searchFor(VENUE_NAME);
    await app.openPlace(VENUE_NAME);

    const {rating, ratingCount} = await readRating(app);
    assert.equal(ratingCount, previous.ratingCount + 1);
    assert.ok(
      rating < previous.rating,
      `rating=${rating}, previous=${previous.rating}`,
    );
  });
});
