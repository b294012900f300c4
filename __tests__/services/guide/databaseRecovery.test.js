import {logger} from '../../../src/services/logger';
import {
  buildInstallation,
  createTestGuideService,
  installVersion,
  searchNames,
} from '../../support/createTestGuideService';
import {buildGuide, buildPlace} from '../../support/guideFactories';
import {loadSqlJs} from '../../support/loadSqlJs';

const DATABASE_NAME = 'guide-sha1.db';
const GARBAGE_BYTES = new Uint8Array(4096).fill(7);

const place = buildPlace({nameEn: 'Benu'});
const guide = buildGuide({places: [place]});

let databases;
let guidesByVersion;
let guideService;

async function restartService() {
  const service = await createTestGuideService({guidesByVersion, databases});
  await service.activateInstallation(buildInstallation(1));
  return service;
}

async function alterDatabase(sql) {
  const {Database} = await loadSqlJs();
  const database = new Database(databases.get(DATABASE_NAME));
  databases.set(DATABASE_NAME, database.run(sql).export());
}

/** A SQLite library on which every statement that matches `pattern` fails. */
function failStatements(sqlite, pattern) {
  const wrapConnection = connection => ({
    ...connection,
    executeSql: (sql, parameters, onSuccess, onError) =>
      pattern.test(sql)
        ? onError({message: 'database or disk is full'})
        : connection.executeSql(sql, parameters, onSuccess, onError),
  });
  return {
    ...sqlite,
    openDatabase: (options, onSuccess, onError) =>
      sqlite.openDatabase(
        options,
        connection => onSuccess(wrapConnection(connection)),
        onError,
      ),
  };
}

beforeEach(async () => {
  jest.spyOn(logger, 'warn').mockImplementation(() => {});
  databases = new Map();
  guidesByVersion = {1: guide};
  guideService = await createTestGuideService({guidesByVersion, databases});
  await installVersion(guideService, 1);
});

it('reopens an intact database without the bundle', async () => {
  delete guidesByVersion[1];
  expect(await searchNames(await restartService(), 'benu')).toEqual(['Benu']);
});

it.each([
  ['missing', () => databases.clear()],
  ['overwritten', () => databases.set(DATABASE_NAME, GARBAGE_BYTES)],
  [
    'truncated',
    () =>
      databases.set(DATABASE_NAME, databases.get(DATABASE_NAME).slice(0, 6000)),
  ],
  [
    'incomplete',
    () => alterDatabase("DELETE FROM pages WHERE collection = 'summaries'"),
  ],
  [
    'older',
    () =>
      alterDatabase('UPDATE metadata SET schema_version = 0').then(() =>
        alterDatabase('DELETE FROM search_tokens'),
      ),
  ],
])('rebuilds the %s database at start', async (_, damageDatabase) => {
  await damageDatabase();
  expect(await searchNames(await restartService(), 'benu')).toEqual(['Benu']);
});

it('answers the reads that find the open database damaged, after one rebuild', async () => {
  databases.set(DATABASE_NAME, GARBAGE_BYTES);
  const listener = jest.fn();
  guideService.subscribe(listener);
  const [names, detail] = await Promise.all([
    searchNames(guideService, 'benu'),
    guideService.getPlaceDetail(place.id),
  ]);
  expect(names).toEqual(['Benu']);
  expect(detail.nameEn).toBe('Benu');
  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports an error when the open database and the bundle are both damaged', async () => {
  databases.set(DATABASE_NAME, GARBAGE_BYTES);
  delete guidesByVersion[1];
  expect(await guideService.getPlaceDetail(place.id)).toBeNull();
  expect(guideService.getState().status).toBe('error');
});

it('rejects the activation at start when the bundle is unreadable too', async () => {
  const service = await createTestGuideService({guidesByVersion: {}});
  await expect(
    service.activateInstallation(buildInstallation(1)),
  ).rejects.toThrow('no file');
  expect(service.getState().status).toBe('error');
});

it('keeps the active guide when another cannot be activated', async () => {
  await expect(
    guideService.activateInstallation(buildInstallation(2)),
  ).rejects.toThrow('no file');
  expect(await searchNames(guideService, 'benu')).toEqual(['Benu']);
});

it.each([/^BEGIN/, /INTO search_tokens/, /^COMMIT/])(
  'leaves no database when %p fails during installation',
  async pattern => {
    databases.clear();
    const service = await createTestGuideService({
      guidesByVersion,
      databases,
      wrapSqlite: sqlite => failStatements(sqlite, pattern),
    });
    await expect(
      service.prepareInstallation(buildInstallation(1)),
    ).rejects.toThrow('disk is full');
    expect(databases.size).toBe(0);
  },
);
