export async function getCurrentSchema(database) {
  const {rows} = await database.query('SELECT current_schema() AS name');
  return rows[0].name;
}

export async function listAppliedMigrations(database) {
  const {rows} = await database.query('SELECT name FROM migrations');
  return rows.map(row => row.name);
}
