export async function replaceEditorialPlaces(client, sights) {
  await client.query('DELETE FROM editorial_places');
  for (const sight of sights) {
    await client.query(
      `INSERT INTO editorial_places (id, duplicate_ids, subcategory, name_ru, name_en, name_local,
         aliases, desc_ru, desc_en, facts_ru, facts_en, tip_ru, tip_en, lat, lon, town_id,
         is_featured)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)`,
      [
        sight.id,
        sight.duplicateIds,
        sight.subcategory,
        sight.name.ru,
        sight.name.en,
        sight.name.local,
        sight.aliases,
        sight.description.ru,
        sight.description.en,
        sight.facts.map(fact => fact.ru),
        sight.facts.map(fact => fact.en),
        sight.tip?.ru,
        sight.tip?.en,
        sight.lat,
        sight.lon,
        sight.town,
        sight.featured,
      ],
    );
  }
}

export async function replaceEditorialEvents(client, events) {
  await client.query(`DELETE FROM events WHERE source = 'editorial'`);
  for (const event of events) {
    await client.query(
      `INSERT INTO events (id, source, kind, title_ru, title_en, desc_ru, desc_en, recurrence,
         town_id, place_id, participation)
       VALUES ($1, 'editorial', $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
      [
        event.id,
        event.kind,
        event.title.ru,
        event.title.en,
        event.description.ru,
        event.description.en,
        event.recurrence,
        event.town,
        event.placeId,
        event.participation,
      ],
    );
  }
}

export async function replaceClimateNormals(client, climateNormals) {
  await client.query('DELETE FROM climate_normals');
  for (const normals of climateNormals) {
    await client.query(
      `INSERT INTO climate_normals (town_id, station_name_ru, station_name_en,
         is_elevation_corrected, months)
       VALUES ($1, $2, $3, $4, $5)`,
      [
        normals.townId,
        normals.stationName.ru,
        normals.stationName.en,
        normals.isElevationCorrected,
        // pg would send an array as a PostgreSQL array.
        JSON.stringify(normals.months),
      ],
    );
  }
}

export async function replacePracticalFacts(client, facts) {
  await client.query('DELETE FROM practical_facts');
  for (const [sortIndex, fact] of facts.entries()) {
    await client.query(
      `INSERT INTO practical_facts (id, sort_index, title_ru, title_en, text_ru, text_en,
         checked_on)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [
        fact.id,
        sortIndex,
        fact.title.ru,
        fact.title.en,
        fact.text.ru,
        fact.text.en,
        fact.checkedOn,
      ],
    );
  }
}
