import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCsvFixture} from '../support/createCsvFixture.js';
import {CAFE_ID, PHARMACY_ID} from '../support/createServerFixture.js';

const HEADER = 'id,place_id,score,text,created_at';
const LINE = `,${CAFE_ID},9,Вкусно,14.07.2027`;

test('an imported review is approved', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'reviews');
  await importLines(HEADER, LINE);
  assert.deepEqual(await selectRows('SELECT status, text FROM reviews'), [
    ['approved', 'Вкусно'],
  ]);
});

test("a time is Montenegro's unless it has an offset", async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'reviews');
  await importLines(
    HEADER,
    `a,${CAFE_ID},9,,01.07.2027`,
    `b,${CAFE_ID},9,,01.07.2027 9:30`,
    `c,${CAFE_ID},9,,2027-07-01T09:30:00.000Z`,
  );
  const rows = await selectRows('SELECT created_at FROM reviews ORDER BY id');
  assert.deepEqual(
    rows.map(([createdAt]) => createdAt.toISOString().slice(0, 16)),
    ['2027-07-01T10:00', '2027-07-01T07:30', '2027-07-01T09:30'],
  );
});

test('a file saved again in another form adds no duplicate', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'reviews');
  await importLines(HEADER, LINE);
  await importLines(
    'Created at;Text;Score;Place ID',
    `2027-07-14;Вкусно;9,0;${CAFE_ID}`,
  );
  assert.equal((await selectRows('SELECT id FROM reviews')).length, 1);
});

test('a repeated import does not undo a rejection', async t => {
  const {importLines, selectRows, pool} = await createCsvFixture(t, 'reviews');
  await importLines(HEADER, LINE);
  await pool.query(`UPDATE reviews SET status = 'rejected'`);
  await importLines(HEADER, LINE);
  assert.deepEqual(await selectRows('SELECT status FROM reviews'), [
    ['rejected'],
  ]);
});

test("an id cannot overwrite another place's review", async t => {
  const {importLines, pool} = await createCsvFixture(t, 'reviews');
  await importLines(HEADER, `1${LINE}`);
  await pool.query(`UPDATE reviews SET place_id = 'osm-node-7'`);
  await assert.rejects(importLines(HEADER, `1${LINE}`), {
    message: /^Row 2, column id: 1 is the id of a review of osm-node-7/,
  });
});

test('a place that is not a food place is refused', async t => {
  const {importLines} = await createCsvFixture(t, 'reviews');
  await assert.rejects(importLines(HEADER, `,${PHARMACY_ID},9,,14.07.2027`), {
    message: /^Row 2, column place_id: no listed food place/,
  });
});

test('a date in the future is refused', async t => {
  const {importLines} = await createCsvFixture(t, 'reviews');
  await assert.rejects(importLines(HEADER, `,${CAFE_ID},9,,15.07.2027`), {
    message: /^Row 2, column created_at: 2027-07-15 is in the future/,
  });
});

test('two identical rows need ids', async t => {
  const {importLines} = await createCsvFixture(t, 'reviews');
  await assert.rejects(importLines(HEADER, LINE, LINE), {
    message: /^Row 3, column id: repeats row 2.*different ids/,
  });
});
