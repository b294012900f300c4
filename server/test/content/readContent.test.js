import assert from 'node:assert/strict';
import {rmSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {readContent} from '../../src/importers/content/readContent.js';
import {
  buildEvent,
  buildPracticalFact,
  buildSight,
  buildStation,
  buildTown,
  KOTOR,
  PROSE,
  writeContentDirectory,
} from '../support/contentFixtures.js';

const SIGHT = 'sights/kotor.yaml, entry putokaz-fort';
const EVENT = 'events/festivals.yaml, entry regatta';

function listErrors(contentDirectory) {
  try {
    readContent(contentDirectory);
    return [];
  } catch (error) {
    assert.equal(error.name, 'InputError');
    return error.message.split('\n  ').slice(1);
  }
}

const withSight = overrides => ({sights: [buildSight(overrides)]});
const withEvent = overrides => ({events: [buildEvent(overrides)]});

const ERROR_CASES = {
  'a sight that lacks a language': [
    withSight({description: {en: 'Text.'}}),
    `${SIGHT}, field description.ru: missing`,
  ],
  'a fact that lacks a language': [
    withSight({facts: [PROSE, {ru: 'Текст.'}]}),
    `${SIGHT}, field facts[1].en: missing`,
  ],
  'English text in a Russian field': [
    withSight({tip: {ru: 'Text.', en: 'Text.'}}),
    `${SIGHT}, field tip.ru: expected Russian text`,
  ],
  'a local name in Cyrillic': [
    withSight({name: {ru: 'Форт', en: 'Fort', local: 'Тврђава'}}),
    `${SIGHT}, field name.local: expected Latin script`,
  ],
  'one fact': [
    withSight({facts: [PROSE]}),
    `${SIGHT}, field facts: expected two to four facts`,
  ],
  'five facts': [
    withSight({facts: Array(5).fill(PROSE)}),
    `${SIGHT}, field facts: expected two to four facts`,
  ],
  'a sight outside the country': [
    withSight({lat: 42.641, lon: 18.11}),
    `${SIGHT}, field lat/lon: 42.641, 18.11 is outside Montenegro`,
  ],
  'a misspelt field': [
    withSight({feautred: true}),
    `${SIGHT}: Unrecognized key: "feautred"`,
  ],
  'an entry without an id, by its position': [
    withSight({id: undefined}),
    'sights/kotor.yaml, entry #1, field id: missing',
  ],
  'an unknown town of a sight': [
    withSight({town: 'paris'}),
    `${SIGHT}, field town: unknown town paris`,
  ],
  'a duplicate sight id': [
    {sights: [buildSight(), buildSight()]},
    `${SIGHT}, field id: duplicate putokaz-fort, also in ${SIGHT}`,
  ],
  'a sight that another sight would hide': [
    {
      sights: [
        buildSight(),
        buildSight({id: 'osm-way-1', duplicateIds: ['putokaz-fort']}),
      ],
    },
    `sights/kotor.yaml, entry osm-way-1, field duplicateIds: duplicate putokaz-fort, also in ${SIGHT}`,
  ],
  'an event that lacks a language': [
    withEvent({title: {ru: 'Регата'}}),
    `${EVENT}, field title.en: missing`,
  ],
  'an unknown town of an event': [
    withEvent({town: 'dubrovnik'}),
    `${EVENT}, field town: unknown town dubrovnik`,
  ],
  'an unknown place of an event': [
    withEvent({placeId: 'osm-way-9'}),
    `${EVENT}, field placeId: unknown sight osm-way-9`,
  ],
  'a day that some years lack': [
    withEvent({recurrence: {type: 'fixed', start: '02-29'}}),
    `${EVENT}, field recurrence.start: expected MM-DD, other than 02-29`,
  ],
  'two towns with one OSM node': [
    {towns: [KOTOR, buildTown({id: 'risan'})]},
    'towns.yaml, entry risan, field osmId: duplicate osm-node-1, also in towns.yaml, entry kotor',
  ],
  'an unknown climate station': [
    {towns: [buildTown({station: 'alps'})]},
    'towns.yaml, entry kotor, field station: unknown station alps',
  ],
  'an empty town list': [{towns: []}, 'towns.yaml: expected at least one town'],
  'a station with a month missing': [
    {stations: [buildStation({precipMm: Array(11).fill(100)})]},
    'climate-stations.yaml, entry coast, field precipMm: expected 12 values, January to December',
  ],
  'an impossible date': [
    {practicalFacts: [buildPracticalFact({checkedOn: '2026-02-30'})]},
    'practical-facts.yaml, entry water, field checkedOn: expected a date as YYYY-MM-DD',
  ],
  'an emptied file': [
    {sights: ''},
    'sights/kotor.yaml: expected a list of entries; write [] for none',
  ],
  'invalid YAML, by its line': [
    {sights: '- id: a\n  id: b\n'},
    'sights/kotor.yaml: Map keys must be unique at line 2, column 3',
  ],
};

for (const [name, [content, expectedError]] of Object.entries(ERROR_CASES)) {
  test(`reports ${name}`, t => {
    const errors = listErrors(writeContentDirectory(t, content));

    assert.deepEqual(errors, [expectedError]);
  });
}

test('reports a missing file', t => {
  const contentDirectory = writeContentDirectory(t);
  rmSync(path.join(contentDirectory, 'practical-facts.yaml'));

  assert.deepEqual(listErrors(contentDirectory), [
    'practical-facts.yaml: the file does not exist',
  ]);
});

test('reports the errors of several files at once', t => {
  const contentDirectory = writeContentDirectory(t, {
    ...withSight({facts: []}),
    ...withEvent({town: 'dubrovnik'}),
  });

  assert.equal(listErrors(contentDirectory).length, 2);
});

test('does not report a reference to an entry that is only invalid', t => {
  const contentDirectory = writeContentDirectory(t, {
    ...withSight({facts: []}),
    ...withEvent({placeId: 'putokaz-fort'}),
  });

  assert.deepEqual(listErrors(contentDirectory), [
    `${SIGHT}, field facts: expected two to four facts`,
  ]);
});
