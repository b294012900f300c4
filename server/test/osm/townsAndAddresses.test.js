import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createTownLocator} from '../../src/importers/osm/createTownLocator.js';
import {KOTOR_CENTER} from '../support/syntheticMontenegro.js';
import {buildNode, createImportFixture} from './importHelpers.js';

const {pool, importPlaces, insertEditorialTown} = await createImportFixture();

const ATM = {amenity: 'atm'};
const KOTOR = {
  id: 'kotor',
  osmId: 'osm-node-11',
  ...KOTOR_CENTER,
  municipalityCode: 'ME-10',
  isSeat: true,
};

async function listTownSources() {
  const {rows} = await pool.query('SELECT id, source FROM towns');
  return Object.fromEntries(rows.map(row => [row.id, row.source]));
}

/** The town of a point at `lon`, between a seat at 18.80 and a resort at 18.83 on one parallel. */
function findTownId(
  lon,
  {resortCode = 'ME-05', findMunicipalityCode = () => 'ME-05'} = {},
) {
  const towns = [
    {
      id: 'seat',
      lat: 42,
      lon: 18.8,
      municipalityCode: 'ME-05',
      isMunicipalSeat: true,
    },
    {id: 'resort', lat: 42, lon: 18.83, municipalityCode: resortCode},
  ];
  const findTown = createTownLocator({
    towns,
    populationsByOsmId: new Map(),
    findMunicipalityCode,
  });
  return findTown({lat: 42, lon}).id;
}

test('adds the OSM towns that the editorial ones lack', async () => {
  await insertEditorialTown(KOTOR);
  await importPlaces({});
  assert.deepEqual(await listTownSources(), {
    kotor: 'editorial',
    budva: 'osm',
    podgorica: 'osm',
    zabljak: 'osm',
  });
});

test('removes an OSM town that has vanished', async () => {
  await importPlaces({
    nodes: [buildNode(100, {place: 'town', name: 'Galebovo'}, 5000)],
  });
  await importPlaces({});
  assert.equal((await listTownSources()).galebovo, undefined);
});

test("gives a municipal seat's place the editorial name and the highest prominence", async () => {
  await insertEditorialTown(KOTOR);
  await importPlaces({});
  const {rows} = await pool.query(
    "SELECT name_ru, prominence FROM places WHERE id = 'osm-node-11'",
  );
  assert.deepEqual(rows, [{name_ru: 'Город', prominence: 3}]);
});

test("gives a seat's suburb to the seat, though a resort is slightly nearer", () => {
  assert.equal(findTownId(18.817), 'seat');
});

test('gives a resort its own neighbourhood', () => {
  assert.equal(findTownId(18.825), 'resort');
});

test('prefers a town of the same municipality', () => {
  assert.equal(findTownId(18.825, {resortCode: 'ME-10'}), 'seat');
});

test('prefers a town on the same shore', () => {
  const findMunicipalityCode = ({lon}) =>
    lon > 18.8215 && lon < 18.8295 ? undefined : 'ME-05';
  assert.equal(findTownId(18.821, {findMunicipalityCode}), 'seat');
});

test('uses the tagged street and house number', async () => {
  const tags = {...ATM, 'addr:street': 'Његошева', 'addr:housenumber': '12'};
  const [place] = await importPlaces({nodes: [buildNode(100, tags)]});
  assert.equal(place.address, 'Njegoševa 12');
});

test('uses the street beside a place that has no address', async () => {
  const {lat, lon} = KOTOR_CENTER;
  const points = [
    [lon - 0.01, lat],
    [lon + 0.01, lat],
  ];
  const [place] = await importPlaces({
    nodes: [buildNode(100, ATM, 20)],
    ways: [
      {id: 200, points, tags: {highway: 'residential', name: 'Ulica Mornara'}},
    ],
  });
  assert.equal(place.address, 'Ulica Mornara');
});

test('leaves the address empty when it would only name the town', async () => {
  const [place] = await importPlaces({
    nodes: [buildNode(100, {...ATM, 'addr:place': 'Kotor'})],
  });
  assert.equal(place.address, '');
});

test('uses the village for a place away from streets and towns', async () => {
  const [place] = await importPlaces({
    nodes: [
      buildNode(100, ATM, 5000),
      buildNode(101, {place: 'village', name: 'Galebovo'}, 5300),
    ],
  });
  assert.equal(place.address, 'Galebovo');
});
