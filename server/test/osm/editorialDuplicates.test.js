import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildNode, createImportFixture, listIds} from './importHelpers.js';

const {importPlaces, insertEditorialSight, listPlaces} =
  await createImportFixture();

const FORT = {historic: 'fort', name: 'Tvrđava Galeb'};

// Each case is an editorial sight, and OSM nodes that are all that sight.
const TWIN_CASES = {
  'its duplicate ids': {
    sight: {id: 'osm-node-100', duplicateIds: ['osm-node-101']},
    nodes: [
      buildNode(100, FORT),
      buildNode(101, {tourism: 'museum', name: 'Muzej Sidro'}, 900),
    ],
  },
  'its Wikidata item': {
    sight: {id: 'osm-node-101'},
    nodes: [
      buildNode(100, {historic: 'castle', name: 'Sidro', wikidata: 'Q1'}, 900),
      buildNode(101, {...FORT, wikidata: 'Q1'}),
    ],
  },
  'its name nearby': {
    sight: {id: 'putokaz-galeb'},
    nodes: [buildNode(100, FORT, 100)],
  },
};

for (const [description, {sight, nodes}] of Object.entries(TWIN_CASES)) {
  test(`lists a sight once by ${description}, when the content is imported first`, async () => {
    await importPlaces({});
    await insertEditorialSight(sight);
    assert.deepEqual(listIds(await importPlaces({nodes})), [sight.id]);
  });

  test(`lists a sight once by ${description}, when the extract is imported first`, async () => {
    await importPlaces({nodes});
    await insertEditorialSight(sight);
    assert.deepEqual(listIds(await listPlaces()), [sight.id]);
  });
}

test("gives an editorial sight its OSM duplicate's hours under its own name", async () => {
  await importPlaces({});
  await insertEditorialSight({id: 'putokaz-galeb'});
  const tags = {
    historic: 'fort',
    name: 'Fort Galeb',
    opening_hours: '09:00-17:00',
  };
  const [place] = await importPlaces({nodes: [buildNode(100, tags, 100)]});
  assert.deepEqual(
    [place.name_local, place.hours],
    ['Tvrđava Galeb', '09:00-17:00'],
  );
});

test('keeps a restaurant that is named after an editorial sight', async () => {
  await importPlaces({});
  await insertEditorialSight({id: 'putokaz-galeb'});
  const nodes = [
    buildNode(100, {amenity: 'restaurant', name: 'Tvrđava Galeb'}),
  ];
  assert.deepEqual(listIds(await importPlaces({nodes})), [
    'osm-node-100',
    'putokaz-galeb',
  ]);
});
