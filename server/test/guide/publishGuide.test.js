import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {afterEach, beforeEach, test} from 'node:test';
import {strFromU8, unzipSync} from 'fflate';
import {importContent} from '../../src/importers/content/importContent.js';
import {publishGuide} from '../../src/publishing/publishGuide.js';
import {listArtifacts} from '../../src/queries/artifacts.js';
import {
  BUDVA,
  buildEvent,
  buildSight,
  importTestContent,
} from '../support/contentFixtures.js';
import {createTemporaryDirectory} from '../support/createTemporaryDirectory.js';
import {createTestDatabase} from '../support/createTestDatabase.js';
import {validateGuide} from '../support/validateGuide.js';

const NOW = Date.parse('2027-03-15T12:00Z');
const CAFE_ID = 'osm-node-100';
const SIGHT = buildSight();

let pool;
let dropSchema;
let artifactDirectory;

function insertRow(table, row) {
  const placeholders = Object.keys(row).map((_, index) => `$${index + 1}`);
  return pool.query(
    `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${placeholders})`,
    Object.values(row),
  );
}

function insertCafe(overrides) {
  return insertRow('osm_places', {
    id: CAFE_ID,
    category: 'food',
    subcategory: 'cafe',
    name_ru: 'Маяк',
    name_en: 'Lighthouse',
    name_local: 'Svetionik',
    lat: 42.42,
    lon: 18.77,
    town_id: 'kotor',
    ...overrides,
  });
}

/** Review `index` is `index` days newer than the first. */
async function insertReviews(overridesList) {
  for (const [index, overrides] of overridesList.entries()) {
    await insertRow('reviews', {
      id: `review-${index}`,
      place_id: CAFE_ID,
      status: 'approved',
      score: 8,
      created_at: new Date(Date.UTC(2027, 0, index + 1)),
      ...overrides,
    });
  }
}

function insertPhoto(placeId, sortIndex) {
  return insertRow('photos', {
    file_name: `${placeId}-${sortIndex}.jpg`,
    place_id: placeId,
    sort_index: sortIndex,
    author: 'A. Author',
    licence: 'CC0',
    image: Buffer.from('image'),
    thumbnail: Buffer.from('thumbnail'),
  });
}

async function publishAt(now) {
  const [result] = await publishGuide({pool, artifactDirectory, now});
  return result;
}

async function publishBundle() {
  await publishAt(NOW);
  const [{fileName}] = await listArtifacts(pool);
  const files = unzipSync(readFileSync(path.join(artifactDirectory, fileName)));
  const guide = JSON.parse(strFromU8(files['guide.json']));
  return {files, guide, cafe: guide.places.find(({id}) => id === CAFE_ID)};
}

beforeEach(async t => {
  ({pool, dropSchema} = await createTestDatabase());
  artifactDirectory = createTemporaryDirectory(t);
  await importTestContent(t, pool);
});
afterEach(() => dropSchema());

test('the committed content, with a venue, a review and a photo, conforms to the Guide schema', async () => {
  await importContent({pool});
  await insertCafe({hours: 'Mo-Sa 08:00-22:00; PH off'});
  await insertReviews([{price_level: 2}]);
  await insertPhoto(CAFE_ID, 0);

  assert.deepEqual(validateGuide((await publishBundle()).guide), []);
});

test('a schedule with uncertain hours conforms to the Guide schema', async () => {
  await insertCafe({hours: '08:00-22:00+'});

  const {guide, cafe} = await publishBundle();

  assert.equal(cafe.openingSchedule.uncertainSeasons.length, 1);
  assert.deepEqual(validateGuide(guide), []);
});

test('a database without places is refused', async t => {
  await importTestContent(t, pool, {sights: []});

  await assert.rejects(publishAt(NOW), {
    name: 'InputError',
    message: /no places to publish/,
  });
});

test('the same data in another row order keeps its version all year', async t => {
  const sights = [SIGHT, buildSight({id: 'osm-way-1'})];
  const events = [buildEvent(), buildEvent({id: 'fair'})];
  await importTestContent(t, pool, {sights, events});
  await publishAt(Date.parse('2026-12-31T23:00Z'));
  await importTestContent(t, pool, {
    sights: sights.toReversed(),
    events: events.toReversed(),
  });

  assert.equal((await publishAt(Date.parse('2027-12-31T22:59Z'))).version, 1);
});

test('a new year raises the version', async () => {
  await publishAt(NOW);

  assert.equal((await publishAt(Date.parse('2028-01-01T12:00Z'))).version, 2);
});

test('the rating is the mean of approved scores, to one decimal', async () => {
  await insertCafe();
  await insertReviews([
    {score: 10},
    {score: 9},
    {score: 7},
    {score: 1, status: 'pending'},
    {score: 1, status: 'rejected'},
  ]);

  const {cafe} = await publishBundle();

  assert.deepEqual([cafe.rating, cafe.ratingCount], [8.7, 3]);
});

test('a venue without reviews has no rating and no price level', async () => {
  await insertCafe();

  const {rating, ratingCount, priceLevel} = (await publishBundle()).cafe;

  assert.deepEqual([rating, ratingCount, priceLevel], [null, 0, null]);
});

test('the price level is the rounded mean of the reviews that give one', async () => {
  await insertCafe();
  await insertReviews([2, 3, 3, null].map(level => ({price_level: level})));

  assert.equal((await publishBundle()).cafe.priceLevel, 3);
});

test("the operator's price level overrides the reviews", async () => {
  await insertCafe();
  await insertReviews([{price_level: 4}]);
  await insertRow('operator_places', {id: CAFE_ID, price_level: 1});

  assert.equal((await publishBundle()).cafe.priceLevel, 1);
});

test('only the 20 most recent reviews are bundled, newest first', async () => {
  await insertCafe();
  await insertReviews(Array(22).fill({}));

  const ids = (await publishBundle()).guide.reviews.map(review => review.id);

  assert.deepEqual(
    [ids.length, ids[0], ids[19]],
    [20, 'review-21', 'review-2'],
  );
});

test('unapproved reviews and reviews of unlisted places are not bundled', async () => {
  await insertCafe();
  await insertReviews([{status: 'pending'}, {place_id: 'osm-node-404'}]);

  assert.deepEqual((await publishBundle()).guide.reviews, []);
});

test('only a food venue has a venueRef', async () => {
  await insertCafe();

  const {places} = (await publishBundle()).guide;

  assert.deepEqual(
    places.map(place => place.venueRef),
    [CAFE_ID, null],
  );
});

test('opening hours are compiled', async () => {
  await insertCafe({hours: '08:00-22:00'});

  const {openingSchedule} = (await publishBundle()).cafe;

  assert.deepEqual(openingSchedule.seasons[0].days[0], [[480, 1320]]);
});

test('an alias that repeats a name or another alias is dropped', async () => {
  await insertCafe({aliases: ['svetionik', 'Faro', 'FARO', 'Маяк']});

  assert.deepEqual((await publishBundle()).cafe.aliases, ['Faro']);
});

test('the cover is the first photo path', async () => {
  await insertCafe();
  await insertPhoto(CAFE_ID, 1);
  await insertPhoto(CAFE_ID, 0);

  assert.deepEqual((await publishBundle()).cafe.photoPaths, [
    `photos/${CAFE_ID}-0.jpg`,
    `photos/${CAFE_ID}-1.jpg`,
  ]);
});

test('the archive holds each photo and its thumbnail', async () => {
  await insertPhoto(SIGHT.id, 0);

  const {files, guide} = await publishBundle();

  assert.equal(strFromU8(files[guide.photos[0].path]), 'image');
  assert.equal(strFromU8(files[guide.photos[0].thumbnailPath]), 'thumbnail');
});

test('photos of an unlisted place are left out', async () => {
  await insertPhoto('osm-node-404', 0);

  assert.deepEqual(Object.keys((await publishBundle()).files), ['guide.json']);
});

// prettier-ignore
const EVENT_LOCATION_CASES = [
  ['an event lies at its place', {town: 'budva', placeId: SIGHT.id}, ['Budva', SIGHT.lat]],
  ['an event without a place lies at its town', {town: 'budva'}, ['Budva', BUDVA.lat]],
  ["an event without a town takes its place's", {placeId: SIGHT.id}, ['Kotor', SIGHT.lat]],
  ['a nationwide event has no location', {}, ['', null]],
];

for (const [name, location, expected] of EVENT_LOCATION_CASES) {
  test(name, async t => {
    await importTestContent(t, pool, {events: [buildEvent(location)]});

    const [{town, lat}] = (await publishBundle()).guide.events;

    assert.deepEqual([town, lat], expected);
  });
}

test('an event whose place is hidden falls back to its town', async t => {
  const events = [buildEvent({town: 'budva', placeId: SIGHT.id})];
  await importTestContent(t, pool, {events});
  await insertCafe();
  await insertRow('operator_places', {id: SIGHT.id, is_hidden: true});

  const [{placeId, lat}] = (await publishBundle()).guide.events;

  assert.deepEqual([placeId, lat], [null, BUDVA.lat]);
});
