import {insertRecords} from './insertRecords.js';

// The records of this module have the column names of the events table.

export async function listEditorialEvents(client) {
  const {rows} = await client.query(
    `SELECT id, kind, title_ru, title_en, desc_ru, desc_en, town_id, place_id, participation
     FROM events WHERE source = 'editorial'`,
  );
  return rows;
}

/** Deletes the operator events that have the id and the starting year of a record. */
export async function deleteOperatorEvents(client, records) {
  await client.query(
    `DELETE FROM events
     USING json_populate_recordset(NULL::events, $1) AS imported
     WHERE events.source = 'operator' AND events.id = imported.id
       AND extract(year FROM events.start_date) = extract(year FROM imported.start_date)`,
    [JSON.stringify(records)],
  );
}

export function insertOperatorEvents(client, records) {
  return insertRecords(
    client,
    'events',
    records.map(record => ({...record, source: 'operator'})),
  );
}
