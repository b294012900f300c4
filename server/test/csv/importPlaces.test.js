import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCsvFixture} from '../support/createCsvFixture.js';
import {CAFE_ID} from '../support/createServerFixture.js';

const NEW_PLACE_HEADER = 'id;subcategory;name_local;lat;lon';
const NEW_PLACE_CELLS = 'exchange_office;Mjenjačnica;43,15;19,12';
const OWN_PLACES = `FROM places WHERE id LIKE 'putokaz-%'`;
const CAFE = `FROM places WHERE id = '${CAFE_ID}'`;

test('a new place gets its category, names and nearest town', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'places');
  await importLines(NEW_PLACE_HEADER, `;${NEW_PLACE_CELLS}`);
  assert.deepEqual(
    await selectRows(`SELECT category, name_ru, town_id, lat ${OWN_PLACES}`),
    [['exchange', 'Mjenjačnica', 'zabljak', 43.15]],
  );
});

test('a repeated row with no id adds no duplicate', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'places');
  await importLines(NEW_PLACE_HEADER, `;${NEW_PLACE_CELLS}`);
  await importLines(NEW_PLACE_HEADER, `;${NEW_PLACE_CELLS}`);
  assert.equal((await selectRows(`SELECT id ${OWN_PLACES}`)).length, 1);
});

test('a rename changes only the untranslated names', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'places');
  await importLines(
    `${NEW_PLACE_HEADER};name_ru`,
    `putokaz-office;${NEW_PLACE_CELLS};Обмен`,
  );
  await importLines('id,name_local', 'putokaz-office,Euro');
  assert.deepEqual(await selectRows(`SELECT name_ru, name_en ${OWN_PLACES}`), [
    ['Обмен', 'Euro'],
  ]);
});

test('a correction keeps the other fields', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'places');
  await importLines('id,price_level,comment', `${CAFE_ID},3,asked the owner`);
  assert.deepEqual(await selectRows(`SELECT name_ru, price_level ${CAFE}`), [
    ['Лука', 3],
  ]);
});

test('an empty cell keeps an earlier correction', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'places');
  await importLines('id,price_level', `${CAFE_ID},3`);
  await importLines('id,price_level,has_wifi', `${CAFE_ID},,yes`);
  assert.deepEqual(await selectRows(`SELECT price_level, has_wifi ${CAFE}`), [
    [3, true],
  ]);
});

test('is_reset discards earlier corrections', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'places');
  await importLines('id,name_en', `${CAFE_ID},Harbour`);
  await importLines('id,is_reset', `${CAFE_ID},yes`);
  assert.deepEqual(await selectRows(`SELECT name_en ${CAFE}`), [['Luka']]);
});

test('is_hidden removes a place and brings it back', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'places');
  await importLines('id,is_hidden', `${CAFE_ID},yes`);
  assert.deepEqual(await selectRows(`SELECT id ${CAFE}`), []);
  await importLines('id,is_hidden', `${CAFE_ID},no`);
  assert.deepEqual(await selectRows(`SELECT id ${CAFE}`), [[CAFE_ID]]);
});

test('a file stays importable after its OSM object vanishes', async t => {
  const {importLines, pool} = await createCsvFixture(t, 'places');
  await importLines('id,price_level', `${CAFE_ID},3`);
  await pool.query('DELETE FROM osm_places');
  assert.deepEqual(await importLines('id,price_level', `${CAFE_ID},3`), {
    rowCount: 1,
  });
});

test('one invalid row stores nothing', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'places');
  await assert.rejects(
    importLines('id,price_level', `${CAFE_ID},3`, 'osm-node-999,2'),
    {message: /^Row 3, column id: no place has the id osm-node-999/},
  );
  assert.deepEqual(await selectRows('SELECT id FROM operator_places'), []);
});

test('an invalid row is named with its column and cause', async t => {
  const {importLines} = await createCsvFixture(t, 'places');
  const cases = [
    ['id,lat,lon', `${CAFE_ID},18.77,42.42`, /lat: .*outside Montenegro/],
    ['id,lat', `${CAFE_ID},42.42`, /lon: a value is required/],
    ['id,name_local', 'putokaz-new,Novo', /subcategory: .*for a new place/],
    ['id,name_local', `${CAFE_ID},Лука`, /name_local: .*Latin script/],
    ['id,category,subcategory', `${CAFE_ID},atm,bar`, /belongs to food/],
    ['id,town_id', `${CAFE_ID},Kotorr`, /town_id: no town/],
    ['id,hours', `${CAFE_ID},until late`, /hours: .*opening_hours syntax/],
    ['id,phone', `${CAFE_ID},3.82321E+10`, /phone: .*Format the column/],
    ['id,website', `${CAFE_ID},ftp://example.org`, /website: /],
    ['id', `${CAFE_ID}\n${CAFE_ID}`, /^Row 3, column id: repeats row 2/],
    ['id', '', /no rows below its header/],
  ];
  for (const [header, line, message] of cases) {
    await t.test(message.source, () =>
      assert.rejects(importLines(header, line), {name: 'InputError', message}),
    );
  }
});
