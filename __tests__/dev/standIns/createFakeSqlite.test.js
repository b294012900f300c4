import {createFakeSqlite} from '../../../dev/standIns/createFakeSqlite';
import {openDatabase} from '../../../src/services/guide/sqliteDatabase';
import {loadSqlJs} from '../../support/loadSqlJs';

async function openTestDatabase(databases = new Map()) {
  const sqlite = createFakeSqlite({sqlJs: await loadSqlJs(), databases});
  return openDatabase(sqlite, 'test.db');
}

it('binds the parameters of a SELECT as text', async () => {
  const database = await openTestDatabase();
  expect(
    await database.selectRows('SELECT ? AS number, ? AS absent', [5, null]),
  ).toEqual([{number: '5', absent: ''}]);
});

it('refuses more than 999 parameters', async () => {
  const database = await openTestDatabase();
  const parameters = Array(1000).fill(1);
  await expect(
    database.selectRows(
      `SELECT 1 IN (${parameters.map(() => '?')})`,
      parameters,
    ),
  ).rejects.toThrow('too many SQL variables');
});

it('loses an uncommitted transaction on a restart', async () => {
  const databases = new Map();
  const database = await openTestDatabase(databases);
  await database.executeSql('CREATE TABLE items (value)');
  await database.executeSql('INSERT INTO items VALUES (?)', [1]);
  await database.executeSql('BEGIN');
  await database.executeSql('INSERT INTO items VALUES (?)', [2]);

  const restartedDatabase = await openTestDatabase(databases);
  expect(await restartedDatabase.selectRows('SELECT value FROM items')).toEqual(
    [{value: 1}],
  );
});
