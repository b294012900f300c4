export async function listTowns(client) {
  const {rows} = await client.query(
    `SELECT id, source, osm_id AS "osmId", name, aliases, lat, lon,
       municipality_code AS "municipalityCode", is_municipal_seat AS "isMunicipalSeat"
     FROM towns ORDER BY id COLLATE "C"`,
  );
  return rows;
}

export async function listEditorialSights(client) {
  const {rows} = await client.query(
    `SELECT id, duplicate_ids AS "duplicateIds", subcategory, name_ru AS "nameRu",
       name_en AS "nameEn", name_local AS "nameLocal", aliases, lat, lon
     FROM editorial_places ORDER BY id COLLATE "C"`,
  );
  return rows;
}

export async function listOsmPlaces(client) {
  const {rows} = await client.query(
    `SELECT id, member_ids AS "memberIds", subcategory, name_local AS "nameLocal", lat, lon
     FROM osm_places ORDER BY id COLLATE "C"`,
  );
  return rows;
}

export async function upsertOsmTowns(client, towns) {
  await client.query(
    `INSERT INTO towns (id, source, osm_id, name, name_ru, name_en, aliases, lat, lon,
       municipality_code)
     SELECT id, 'osm', "osmId", name, "nameRu", "nameEn", aliases, lat, lon, "municipalityCode"
     FROM json_to_recordset($1) AS town(id text, "osmId" text, name text, "nameRu" text,
       "nameEn" text, aliases text[], lat float8, lon float8, "municipalityCode" text)
     ON CONFLICT (id) DO UPDATE SET osm_id = excluded.osm_id, name = excluded.name,
       name_ru = excluded.name_ru, name_en = excluded.name_en, aliases = excluded.aliases,
       lat = excluded.lat, lon = excluded.lon, municipality_code = excluded.municipality_code`,
    [JSON.stringify(towns)],
  );
}

export async function replaceOsmPlaces(client, places) {
  await client.query('DELETE FROM osm_places');
  await client.query(
    `INSERT INTO osm_places (id, member_ids, category, subcategory, name_ru, name_en, name_local,
       aliases, lat, lon, town_id, address, phone, website, hours, has_wifi, accepts_cards,
       prominence)
     SELECT * FROM json_to_recordset($1) AS place(id text, "memberIds" text[], category text,
       subcategory text, "nameRu" text, "nameEn" text, "nameLocal" text, aliases text[],
       lat float8, lon float8, "townId" text, address text, phone text, website text, hours text,
       "hasWifi" boolean, "acceptsCards" boolean, prominence smallint)`,
    [JSON.stringify(places)],
  );
  await client.query('ANALYZE osm_places');
}

/** A town that vanished from OSM stays while an operator's or editor's row refers to it. */
export async function deleteUnreferencedOsmTowns(client, retainedIds) {
  await client.query(
    `DELETE FROM towns
     WHERE source = 'osm' AND id <> ALL($1) AND NOT EXISTS (
       SELECT FROM (
         SELECT town_id FROM editorial_places
         UNION SELECT town_id FROM operator_places
         UNION SELECT town_id FROM events
         UNION SELECT town_id FROM ads
       ) referenced WHERE town_id = towns.id
     )`,
    [retainedIds],
  );
}
