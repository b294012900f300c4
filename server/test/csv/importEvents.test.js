import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCsvFixture} from '../support/createCsvFixture.js';

const HEADER = 'id,title_ru,title_en,participation,town_id,start_date,end_date';
const CELLS = 'Концерт,Concert,watch,Котор';
const START_DATES = `SELECT start_date FROM events WHERE source = 'operator' ORDER BY 1`;

test('an event defaults to a one-day festival', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'events');
  await importLines(HEADER, `,${CELLS},14.07.2027,`);
  assert.deepEqual(
    await selectRows('SELECT source, kind, town_id, end_date FROM events'),
    [['operator', 'festival', 'kotor', '2027-07-14']],
  );
});

test('a repeated row with no id adds no duplicate', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'events');
  await importLines(HEADER, `,${CELLS},14.07.2027,`);
  await importLines(HEADER, `,${CELLS},2027-07-14,`);
  assert.deepEqual(await selectRows(START_DATES), [['2027-07-14']]);
});

test('a new date replaces the event in its own year only', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'events');
  await importLines(HEADER, `a,${CELLS},14.07.2027,`, `a,${CELLS},14.07.2028,`);
  await importLines(HEADER, `a,${CELLS},20.07.2027,`);
  assert.deepEqual(await selectRows(START_DATES), [
    ['2027-07-20'],
    ['2028-07-14'],
  ]);
});

test('an editorial id needs only the confirmed dates', async t => {
  const {importLines, selectRows, pool} = await createCsvFixture(t, 'events');
  await pool.query(
    `INSERT INTO events (id, source, kind, title_ru, title_en, desc_ru, desc_en, recurrence, town_id, participation)
     VALUES ('carnival', 'editorial', 'festival', 'Карнавал', 'Carnival', '', '', '{}', 'kotor', 'both')`,
  );
  await importLines('id,start_date', 'carnival,14.02.2027');
  assert.deepEqual(
    await selectRows(
      `SELECT title_en, town_id, start_date FROM events WHERE source = 'operator'`,
    ),
    [['Carnival', 'kotor', '2027-02-14']],
  );
});

test('is_deleted removes an event', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'events');
  await importLines(HEADER, `a,${CELLS},14.07.2027,`);
  await importLines('id,start_date,is_deleted', 'a,14.07.2027,yes');
  assert.deepEqual(await selectRows(START_DATES), []);
});

test('an end before the start is refused', async t => {
  const {importLines} = await createCsvFixture(t, 'events');
  await assert.rejects(importLines(HEADER, `,${CELLS},14.07.2027,13.07.2027`), {
    message: /^Row 2, column end_date: 2027-07-13 is before/,
  });
});

test('a new event with no title is refused', async t => {
  const {importLines} = await createCsvFixture(t, 'events');
  await assert.rejects(importLines('id,start_date', 'karnival,14.02.2027'), {
    message: /^Row 2, column title_ru: a value is required/,
  });
});

test('an unknown place is refused', async t => {
  const {importLines} = await createCsvFixture(t, 'events');
  await assert.rejects(
    importLines(`${HEADER},place_id`, `,${CELLS},14.07.2027,,osm-way-9`),
    {message: /^Row 2, column place_id: no listed place/},
  );
});
