import assert from 'node:assert/strict';
import {afterEach, beforeEach, test} from 'node:test';
import {
  BUDVA,
  buildSight,
  buildTown,
  importTestContent,
  KOTOR,
} from '../support/contentFixtures.js';
import {createTestDatabase} from '../support/createTestDatabase.js';

let pool;
let dropSchema;

beforeEach(async () => {
  ({pool, dropSchema} = await createTestDatabase());
});
afterEach(() => dropSchema());

async function selectRows(text) {
  return (await pool.query({text, rowMode: 'array'})).rows;
}

const listTowns = () =>
  selectRows('SELECT id, source, osm_id FROM towns ORDER BY osm_id');

function insertOsmTown(id, osmId) {
  return pool.query(
    `INSERT INTO towns (id, source, osm_id, name, name_ru, name_en, lat, lon, municipality_code)
     VALUES ($1, 'osm', $2, 'Selo', 'Село', 'Selo', 42.9, 19.1, 'ME-18')`,
    [id, osmId],
  );
}

function insertOsmPlace(townId) {
  return pool.query(
    `INSERT INTO osm_places (id, category, subcategory, name_ru, name_en, name_local, lat, lon, town_id)
     VALUES ('osm-node-100', 'atm', 'atm', 'Банкомат', 'ATM', 'Bankomat', 42.3, 18.8, $1)`,
    [townId],
  );
}

test('a sight without a town gets the nearest one', async t => {
  await importTestContent(t, pool, {
    sights: [buildSight({lat: 42.28, lon: 18.84})],
  });

  assert.deepEqual(await selectRows('SELECT town_id FROM places'), [['budva']]);
});

test('a sight keeps the town that it names', async t => {
  await importTestContent(t, pool, {sights: [buildSight({town: 'budva'})]});

  assert.deepEqual(await selectRows('SELECT town_id FROM places'), [['budva']]);
});

test('every town gets twelve months of climate normals', async t => {
  await importTestContent(t, pool);

  assert.deepEqual(
    await selectRows(
      'SELECT town_id, jsonb_array_length(months) FROM climate_normals ORDER BY 1',
    ),
    [
      ['budva', 12],
      ['kotor', 12],
    ],
  );
});

test('a repeated import adds no rows', async t => {
  await importTestContent(t, pool);
  await importTestContent(t, pool);

  assert.deepEqual(await selectRows('SELECT id FROM events'), [['regatta']]);
});

test('entries that left the files are removed', async t => {
  await importTestContent(t, pool);
  await importTestContent(t, pool, {
    towns: [KOTOR],
    sights: [],
    events: [],
    practicalFacts: [],
  });

  const remainingIds = await selectRows(
    `SELECT id FROM towns UNION ALL SELECT id FROM places
     UNION ALL SELECT id FROM events UNION ALL SELECT id FROM practical_facts`,
  );
  assert.deepEqual(remainingIds, [['kotor']]);
});

test('operator events survive an import', async t => {
  await pool.query(
    `INSERT INTO events (id, source, kind, title_ru, title_en, desc_ru, desc_en, start_date,
       end_date, participation)
     VALUES ('fair', 'operator', 'festival', 'Ярмарка', 'Fair', '', '', '2027-05-01',
       '2027-05-01', 'join')`,
  );

  await importTestContent(t, pool, {events: []});

  assert.deepEqual(await selectRows('SELECT id FROM events'), [['fair']]);
});

test('a database error late in the import changes nothing', async t => {
  await importTestContent(t, pool);
  await pool.query('DROP TABLE practical_facts');

  await assert.rejects(importTestContent(t, pool, {sights: []}));

  assert.deepEqual(await selectRows('SELECT id FROM places'), [
    ['putokaz-fort'],
  ]);
});

test('an editorial town takes over the OSM town with its id and node', async t => {
  await insertOsmTown('kotor', KOTOR.osmId);

  await importTestContent(t, pool, {towns: [KOTOR]});

  assert.deepEqual(await selectRows('SELECT id, source, name FROM towns'), [
    ['kotor', 'editorial', 'Kotor'],
  ]);
});

test('an editorial town takes over the places of its node under another id', async t => {
  await insertOsmTown('kotor-grad', KOTOR.osmId);
  await insertOsmPlace('kotor-grad');

  await importTestContent(t, pool, {towns: [KOTOR]});

  assert.deepEqual(await listTowns(), [['kotor', 'editorial', KOTOR.osmId]]);
  assert.deepEqual(await selectRows('SELECT town_id FROM osm_places'), [
    ['kotor'],
  ]);
});

test('a different settlement with the same id keeps its places under a new id', async t => {
  await insertOsmTown('kotor', 'osm-node-7');
  await insertOsmPlace('kotor');

  await importTestContent(t, pool, {towns: [KOTOR]});

  assert.deepEqual(await selectRows('SELECT town_id FROM osm_places'), [
    ['kotor-osm-node-7'],
  ]);
});

test("correcting a town's node keeps its places", async t => {
  await importTestContent(t, pool, {towns: [KOTOR]});
  await insertOsmPlace('kotor');

  await importTestContent(t, pool, {towns: [buildTown({osmId: 'osm-node-9'})]});

  assert.deepEqual(await listTowns(), [['kotor', 'editorial', 'osm-node-9']]);
});

test('two towns can swap their nodes', async t => {
  await importTestContent(t, pool);

  await importTestContent(t, pool, {
    towns: [
      {...KOTOR, osmId: BUDVA.osmId},
      {...BUDVA, osmId: KOTOR.osmId},
    ],
  });

  assert.deepEqual(await listTowns(), [
    ['budva', 'editorial', KOTOR.osmId],
    ['kotor', 'editorial', BUDVA.osmId],
  ]);
});

test('a removed town that still has places stays as an OSM town and is reported', async t => {
  await importTestContent(t, pool);
  await insertOsmPlace('budva');

  const {demotedTownIds} = await importTestContent(t, pool, {towns: [KOTOR]});

  assert.deepEqual(demotedTownIds, ['budva']);
  assert.deepEqual(await listTowns(), [
    ['kotor', 'editorial', KOTOR.osmId],
    ['budva', 'osm', BUDVA.osmId],
  ]);
});
