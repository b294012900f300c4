import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {stringify} from 'yaml';
import {importContent} from '../../src/importers/content/importContent.js';
import {createTemporaryDirectory} from './createTemporaryDirectory.js';

export const PROSE = {ru: 'Текст.', en: 'Text.'};

export function buildTown(overrides) {
  return {
    id: 'kotor',
    osmId: 'osm-node-1',
    name: {ru: 'Котор', en: 'Kotor', local: 'Kotor'},
    municipality: 'ME-10',
    lat: 42.425,
    lon: 18.771,
    elevation: 10,
    station: 'coast',
    ...overrides,
  };
}

export const KOTOR = buildTown();
export const BUDVA = buildTown({
  id: 'budva',
  osmId: 'osm-node-2',
  name: {ru: 'Будва', en: 'Budva', local: 'Budva'},
  municipality: 'ME-05',
  lat: 42.289,
  lon: 18.842,
});

export function buildStation(overrides) {
  return {
    id: 'coast',
    name: {ru: 'Бар', en: 'Bar'},
    elevation: 10,
    tMax: Array(12).fill(20),
    tMin: Array(12).fill(10),
    precipDays: Array(12).fill(8),
    precipMm: Array(12).fill(100),
    ...overrides,
  };
}

export function buildSight(overrides) {
  return {
    id: 'putokaz-fort',
    subcategory: 'fortress',
    lat: 42.42,
    lon: 18.775,
    name: {ru: 'Форт', en: 'Fort', local: 'Tvrđava'},
    description: PROSE,
    facts: [PROSE, PROSE],
    ...overrides,
  };
}

export function buildEvent(overrides) {
  return {
    id: 'regatta',
    kind: 'festival',
    title: {ru: 'Регата', en: 'Regatta'},
    description: PROSE,
    recurrence: {type: 'fixed', start: '07-22'},
    participation: 'watch',
    sources: ['https://example.com'],
    ...overrides,
  };
}

export function buildPracticalFact(overrides) {
  return {
    id: 'water',
    title: {ru: 'Вода', en: 'Water'},
    text: PROSE,
    checkedOn: '2026-01-01',
    sources: ['https://example.com'],
    ...overrides,
  };
}

/** Writes a valid content directory. Each option is a list of entries, or a file's raw text. */
export function writeContentDirectory(
  testContext,
  {
    towns = [KOTOR, BUDVA],
    stations = [buildStation()],
    sights = [buildSight()],
    events = [buildEvent()],
    practicalFacts = [buildPracticalFact()],
  } = {},
) {
  const contentDirectory = createTemporaryDirectory(testContext);
  const files = {
    'towns.yaml': towns,
    'climate-stations.yaml': stations,
    'sights/kotor.yaml': sights,
    'events/festivals.yaml': events,
    'practical-facts.yaml': practicalFacts,
  };
  for (const [fileName, content] of Object.entries(files)) {
    const filePath = path.join(contentDirectory, fileName);
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(
      filePath,
      typeof content === 'string' ? content : stringify(content),
    );
  }
  return contentDirectory;
}

export function importTestContent(testContext, pool, content) {
  const contentDirectory = writeContentDirectory(testContext, content);
  return importContent({pool, contentDirectory});
}
