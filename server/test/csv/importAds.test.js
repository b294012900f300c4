import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCsvFixture} from '../support/createCsvFixture.js';

const HEADER = 'language,text,url,start_date,end_date';
const CELLS = 'en,Boat trips,https://example.org/,01.06.2027';

test('a campaign is stored with its targets', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'ads');
  await importLines(
    `${HEADER},id,town_id,category`,
    `${CELLS},30.09.2027,boats,Kotor,Sight`,
  );
  assert.deepEqual(await selectRows('SELECT id, town_id, category FROM ads'), [
    ['boats', 'kotor', 'sight'],
  ]);
});

test('a new end date extends a campaign that has no id', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'ads');
  await importLines(HEADER, `${CELLS},30.09.2027`);
  await importLines(HEADER, `${CELLS},31.10.2027`);
  assert.deepEqual(await selectRows('SELECT end_date FROM ads'), [
    ['2027-10-31'],
  ]);
});

test('is_deleted removes a campaign', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'ads');
  await importLines(HEADER, `${CELLS},30.09.2027`);
  await importLines(`${HEADER},is_deleted`, `${CELLS},30.09.2027,yes`);
  assert.deepEqual(await selectRows('SELECT id FROM ads'), []);
});

test('a link that is not https is refused', async t => {
  const {importLines} = await createCsvFixture(t, 'ads');
  await assert.rejects(
    importLines(HEADER, 'en,Boats,http://example.org,01.06.2027,30.09.2027'),
    {message: /^Row 2, column url: .*starts with https:/},
  );
});
