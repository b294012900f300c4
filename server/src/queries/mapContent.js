/** Municipal seats and editorial towns; those with most editorial sights come first. */
export async function listMapTowns(client) {
  const {rows} = await client.query(`
    SELECT towns.id, towns.name, towns.lat, towns.lon, is_municipal_seat AS "isMunicipalSeat"
    FROM towns
    LEFT JOIN editorial_places ON editorial_places.town_id = towns.id
    WHERE is_municipal_seat OR source = 'editorial'
    GROUP BY towns.id
    ORDER BY count(editorial_places.id) DESC, towns.id COLLATE "C"
  `);
  return rows;
}

/** The positions of the places that need a street-level map around them. */
export async function listStreetLevelPlaces(client) {
  const {rows} = await client.query(`
    SELECT lat, lon
    FROM places
    WHERE is_editorial
      OR category IN ('food', 'atm', 'exchange', 'payment_terminal', 'pharmacy')
      OR subcategory = 'hospital'
  `);
  return rows;
}
