import assert from 'node:assert/strict';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {
  findReviewStatus,
  insertPendingReview,
} from '../../src/queries/reviews.js';
import {CAFE_ID, createServerFixture} from '../support/createServerFixture.js';
import {executeCommand} from '../support/spawnCommand.js';

function insertReview({pool}, fields) {
  return insertPendingReview(pool, {
    placeId: CAFE_ID,
    score: 9,
    text: '',
    author: '',
    createdAt: new Date('2027-07-14T10:00:00Z'),
    ...fields,
  });
}

test('list:reviews prints pending reviews with no control character', async t => {
  const fixture = await createServerFixture(t);
  await insertReview(fixture, {
    id: 'first',
    priceLevel: 2,
    author: 'A\u0007B',
    text: 'Good\u001b[2J\rsecond',
  });
  const {stdout} = await executeCommand(fixture, ['listReviews']);
  assert.deepEqual(stdout.trimEnd().split('\n'), [
    'first',
    '  Luka (osm-node-1)',
    '  2027-07-14, score 9, price level 2, by AB',
    '  > Good',
    '  > second',
  ]);
});

for (const [commandName, expectedStatus] of [
  ['approveReview', 'approved'],
  ['rejectReview', 'rejected'],
]) {
  test(`${commandName} changes only the named reviews`, async t => {
    const fixture = await createServerFixture(t);
    const ids = ['first', 'second', 'third'];
    await Promise.all(ids.map(id => insertReview(fixture, {id})));
    await executeCommand(fixture, [commandName, 'first', 'third']);
    assert.deepEqual(
      await Promise.all(ids.map(id => findReviewStatus(fixture.pool, id))),
      [expectedStatus, 'pending', expectedStatus],
    );
  });
}

test('import:csv resolves FILE against the directory of the npm call', async t => {
  const fixture = await createServerFixture(t);
  await writeFile(
    path.join(fixture.directory, 'prices.csv'),
    `id,price_level\n${CAFE_ID},2`,
  );
  const {stdout} = await executeCommand(
    fixture,
    ['importCsv', 'places', 'prices.csv'],
    {INIT_CWD: fixture.directory},
  );
  assert.equal(stdout, 'Imported places. Rows: 1\n');
});

test('import:csv lists the resource types when given another', async t => {
  const {stderr, exitCode} = await executeCommand(
    await createServerFixture(t),
    ['importCsv', 'hotels', 'hotels.csv'],
  );
  assert.equal(exitCode, 1);
  assert.match(stderr, /"hotels"; expected one of places, reviews, events/);
});
