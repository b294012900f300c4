import {insertRecords} from './insertRecords.js';

export async function listPlaceIds(client) {
  const {rows} = await client.query('SELECT id FROM places');
  return rows.map(row => row.id);
}

/** The ids that an operator row corrects rather than creates, hidden places included. */
export async function listSourcePlaceIds(client) {
  const {rows} = await client.query(
    'SELECT id FROM osm_places UNION SELECT id FROM editorial_places',
  );
  return rows.map(row => row.id);
}

/** Returns a Map from the id of each duplicate to the id of the sight that stands for it. */
export async function getMergedPlaceIds(client) {
  const {rows} = await client.query(
    'SELECT unnest(duplicate_ids) AS duplicate_id, id FROM editorial_places',
  );
  return new Map(rows.map(row => [row.duplicate_id, row.id]));
}

/** Returns records with the table's column names. */
export async function listOperatorPlaces(client) {
  const {rows} = await client.query('SELECT * FROM operator_places');
  return rows;
}

/** `records` have the table's column names, and replace the rows with their ids. */
export async function replaceOperatorPlaces(client, records) {
  await client.query('DELETE FROM operator_places WHERE id = ANY($1)', [
    records.map(record => record.id),
  ]);
  await insertRecords(client, 'operator_places', records);
}
