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
