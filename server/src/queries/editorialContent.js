import {insertRecords} from './insertRecords.js';

export async function replaceEditorialPlaces(client, sights) {
  await client.query('DELETE FROM editorial_places');
  const records = sights.map(sight => ({
    id: sight.id,
    duplicate_ids: sight.duplicateIds,
    subcategory: sight.subcategory,
    name_ru: sight.name.ru,
    name_en: sight.name.en,
    name_local: sight.name.local,
    aliases: sight.aliases,
    desc_ru: sight.description.ru,
    desc_en: sight.description.en,
    facts_ru: sight.facts.map(fact => fact.ru),
    facts_en: sight.facts.map(fact => fact.en),
    tip_ru: sight.tip?.ru,
    tip_en: sight.tip?.en,
    lat: sight.lat,
    lon: sight.lon,
    town_id: sight.town,
    is_featured: sight.featured,
  }));
  await insertRecords(client, 'editorial_places', records);
}

export async function replaceEditorialEvents(client, events) {
  await client.query(`DELETE FROM events WHERE source = 'editorial'`);
  const records = events.map(event => ({
    id: event.id,
    source: 'editorial',
    kind: event.kind,
    title_ru: event.title.ru,
    title_en: event.title.en,
    desc_ru: event.description.ru,
    desc_en: event.description.en,
    recurrence: event.recurrence,
    town_id: event.town,
    place_id: event.placeId,
    participation: event.participation,
  }));
  await insertRecords(client, 'events', records);
}

export async function replaceClimateNormals(client, climateNormals) {
  await client.query('DELETE FROM climate_normals');
  const records = climateNormals.map(normals => ({
    town_id: normals.townId,
    station_name_ru: normals.stationName.ru,
    station_name_en: normals.stationName.en,
    is_elevation_corrected: normals.isElevationCorrected,
    months: normals.months,
  }));
  await insertRecords(client, 'climate_normals', records);
}

export async function replacePracticalFacts(client, facts) {
  await client.query('DELETE FROM practical_facts');
  const records = facts.map((fact, sortIndex) => ({
    id: fact.id,
    sort_index: sortIndex,
    title_ru: fact.title.ru,
    title_en: fact.title.en,
    text_ru: fact.text.ru,
    text_en: fact.text.en,
    checked_on: fact.checkedOn,
  }));
  await insertRecords(client, 'practical_facts', records);
}
