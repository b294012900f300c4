import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildCountryExtract} from '../support/syntheticMontenegro.js';
import {
  buildArea,
  buildNode,
  createImportFixture,
  listIds,
} from './importHelpers.js';

const {importExtract, importPlaces, listPlaces} = await createImportFixture();

const PHARMACY = {amenity: 'pharmacy', name: 'Apoteka Smilje'};

function buildPharmacies(count) {
  return Array.from({length: count}, (_, index) =>
    buildNode(100 + index, PHARMACY, index * 100),
  );
}

test('leaves out a place beyond the border', async () => {
  const nodes = [{id: 100, lat: 42.65, lon: 18.09, tags: PHARMACY}];
  assert.deepEqual(await importPlaces({nodes}), []);
});

test("lists a bank's ATM as a place of its own, without the bank's hours", async () => {
  const tags = {
    amenity: 'bank',
    name: 'Galeb banka',
    atm: 'yes',
    opening_hours: 'Mo-Fr 08:00-16:00',
  };
  const places = await importPlaces({nodes: [buildNode(100, tags)]});
  const atm = places.find(place => place.category === 'atm');
  assert.deepEqual(
    [atm.id, atm.name_ru, atm.hours],
    ['putokaz-atm-node-100', 'Банкомат Galeb banka', null],
  );
});

test('adds no ATM for a bank whose ATM is mapped beside it', async () => {
  const places = await importPlaces({
    nodes: [
      buildNode(100, {amenity: 'bank', name: 'Galeb banka', atm: 'yes'}),
      buildNode(101, {amenity: 'atm'}, 20),
    ],
  });
  assert.deepEqual(listIds(places), ['osm-node-100', 'osm-node-101']);
});

test('marks a café with Wi-Fi', async () => {
  const tags = {amenity: 'cafe', name: 'Galeb', internet_access: 'wlan'};
  const [place] = await importPlaces({nodes: [buildNode(100, tags)]});
  assert.equal(place.has_wifi, true);
});

test('merges a node and its area, and keeps the details of both', async () => {
  const places = await importPlaces({
    nodes: [buildNode(100, {...PHARMACY, phone: '032 000 111'}, 45)],
    ways: [buildArea(200, {amenity: 'pharmacy', opening_hours: '24/7'})],
  });
  assert.deepEqual(
    places.map(place => [place.name_local, place.phone, place.hours]),
    [['Apoteka Smilje', '+382 32 000 111', '24/7']],
  );
});

test('merges two spellings of a name nearby', async () => {
  const places = await importPlaces({
    nodes: [
      buildNode(100, {amenity: 'restaurant', name: 'Konoba Žalo'}),
      buildNode(101, {amenity: 'cafe', name: 'Zalo'}, 20),
    ],
  });
  assert.equal(places.length, 1);
});

test('keeps two branches of a chain apart', async () => {
  assert.equal((await importPlaces({nodes: buildPharmacies(2)})).length, 2);
});

test('keeps a beach apart from the fortress that it is named after', async () => {
  const places = await importPlaces({
    nodes: [
      buildNode(100, {natural: 'beach', name: 'Galeb'}),
      buildNode(101, {historic: 'fort', name: 'Galeb'}, 50),
    ],
  });
  assert.equal(places.length, 2);
});

test('changes nothing when repeated', async () => {
  const expectedPlaces = await importPlaces({nodes: buildPharmacies(3)});
  assert.deepEqual(
    await importPlaces({nodes: buildPharmacies(3)}),
    expectedPlaces,
  );
});

test('removes a place that has vanished', async () => {
  await importPlaces({nodes: buildPharmacies(2)});
  assert.deepEqual(listIds(await importPlaces({nodes: buildPharmacies(1)})), [
    'osm-node-100',
  ]);
});

test('keeps the id when a better-described duplicate appears', async () => {
  const nodes = buildPharmacies(1);
  await importPlaces({nodes});
  const ways = [buildArea(200, {...PHARMACY, opening_hours: '24/7'})];
  assert.deepEqual(listIds(await importPlaces({nodes, ways})), [
    'osm-node-100',
  ]);
});

test('keeps the id when its object vanishes and a duplicate remains', async () => {
  const ways = [buildArea(200, {amenity: 'pharmacy'})];
  await importPlaces({nodes: buildPharmacies(1), ways});
  assert.deepEqual(listIds(await importPlaces({ways})), ['osm-node-100']);
});

test('keeps the id when a node is redrawn as a building', async () => {
  await importPlaces({nodes: buildPharmacies(1)});
  const ways = [buildArea(200, PHARMACY)];
  assert.deepEqual(listIds(await importPlaces({ways})), ['osm-node-100']);
});

test('gives a new business at the same address a new id', async () => {
  await importPlaces({nodes: buildPharmacies(1)});
  const nodes = [
    buildNode(101, {amenity: 'pharmacy', name: 'Apoteka Lavanda'}),
  ];
  assert.deepEqual(listIds(await importPlaces({nodes})), ['osm-node-101']);
});

test("refuses another country's extract and keeps the places", async () => {
  const expectedPlaces = await importPlaces({nodes: buildPharmacies(1)});
  await assert.rejects(
    importExtract({nodes: [{id: 1, lat: 45.8, lon: 15.97, tags: PHARMACY}]}),
    {
      name: 'InputError',
      message: /lacks the complete border of Montenegro/,
    },
  );
  assert.deepEqual(await listPlaces(), expectedPlaces);
});

test('refuses an extract that would remove most places and keeps them', async () => {
  const expectedPlaces = await importPlaces({nodes: buildPharmacies(10)});
  await assert.rejects(importPlaces({}), {
    name: 'InputError',
    message: /would remove 10 of 14 places/,
  });
  assert.deepEqual(await listPlaces(), expectedPlaces);
});

test('counts the places of each category', async () => {
  const result = await importExtract(
    buildCountryExtract({nodes: buildPharmacies(2)}),
  );
  assert.deepEqual(result.countsByCategory, {pharmacy: 2, other: 4});
});
