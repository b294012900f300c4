import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readContent} from '../../src/importers/content/readContent.js';
import {getDistanceMeters} from '../../src/osm/geometry.js';
import {REGIONS} from '../../src/regions.js';

// readContent throws on an entry that lacks a language or lies outside the country.
const {towns, sights, events, practicalFacts} = readContent();

const listEvents = kind => events.filter(event => event.kind === kind);

test('there are at least 150 sights', () => {
  assert.ok(sights.length >= 150, `sights.length=${sights.length}`);
});

test('the five national parks are sights', () => {
  const parks = sights.filter(sight => sight.subcategory === 'national_park');

  assert.equal(parks.length, 5);
});

test('no two sights share a description', () => {
  for (const language of ['ru', 'en']) {
    const descriptions = sights.map(sight => sight.description[language]);

    assert.equal(new Set(descriptions).size, sights.length);
  }
});

test('each of the 25 municipalities has exactly one seat', () => {
  const seatCodes = towns
    .filter(town => town.seat)
    .map(town => town.municipality);

  assert.equal(seatCodes.length, 25);
  assert.deepEqual(
    seatCodes.sort(),
    REGIONS.flatMap(region => region.municipalityCodes).sort(),
  );
});

test('there are at least 35 festivals', () => {
  assert.ok(listEvents('festival').length >= 35);
});

test('the five state holidays last two days each', () => {
  const periods = listEvents('state_holiday').map(({recurrence}) => [
    recurrence.start,
    recurrence.dayCount,
  ]);

  assert.deepEqual(periods, [
    ['01-01', 2],
    ['05-01', 2],
    ['05-21', 2],
    ['07-13', 2],
    ['11-13', 2],
  ]);
});

test("an event's sight is within 10 km of its town", () => {
  const distantEvents = events.filter(
    event =>
      event.placeId &&
      getDistanceMeters(
        sights.find(sight => sight.id === event.placeId),
        towns.find(town => town.id === event.town),
      ) > 10_000,
  );

  assert.deepEqual(distantEvents, []);
});

test('the practical facts cover the topics of the Help screen', () => {
  assert.deepEqual(
    practicalFacts.map(fact => fact.id),
    [
      'registration',
      'tourist-tax',
      'sunday-closing',
      'money',
      'water',
      'plugs',
    ],
  );
});
