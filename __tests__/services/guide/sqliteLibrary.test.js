// Runs the guide service on the library's own JavaScript, with only its native module replaced.
import {NativeModules} from 'react-native';
import sqlite from 'react-native-sqlite-storage';
import {logger} from '../../../src/services/logger';
import {
  createTestGuideService,
  installVersion,
  searchNames,
} from '../../support/createTestGuideService';
import {buildGuide, buildPlace} from '../../support/guideFactories';
import {loadSqlJs} from '../../support/loadSqlJs';

const place = buildPlace({nameEn: 'Benu'});
const engines = new Map();
let guideService;

function runStatement(engine, {sql, params}) {
  try {
    const [{columns, values} = {values: []}] = engine.exec(sql, params);
    const rows = values.map(row =>
      Object.fromEntries(row.map((value, index) => [columns[index], value])),
    );
    return {type: 'success', result: {rows}};
  } catch (error) {
    return {type: 'error', result: {message: String(error)}};
  }
}

beforeEach(async () => {
  const {Database} = await loadSqlJs();
  jest
    .spyOn(logger, 'warn')
    .mockImplementation(() => {})
    .mockClear();
  NativeModules.SQLite = {
    open({name}, onSuccess) {
      engines.set(name, engines.get(name) ?? new Database());
      setImmediate(onSuccess);
    },
    close: (_, onSuccess) => setImmediate(onSuccess),
    delete: ({path}, onSuccess, onError) =>
      setImmediate(engines.delete(path) ? onSuccess : onError, path),
    backgroundExecuteSqlBatch: ({dbargs, executes}, onSuccess) =>
      setImmediate(
        onSuccess,
        executes.map(statement =>
          runStatement(engines.get(dbargs.dbname), statement),
        ),
      ),
  };
  guideService = await createTestGuideService({
    guidesByVersion: {1: buildGuide({places: [place]})},
    wrapSqlite: () => sqlite,
  });
  await installVersion(guideService, 1);
});

afterEach(() => guideService.discardInstallation('sha1'));

it('installs, searches and deletes a guide without a warning', async () => {
  expect(await searchNames(guideService, 'benu')).toEqual(['Benu']);
  await guideService.discardInstallation('sha1');
  expect(engines.size).toBe(0);
  expect(logger.warn).not.toHaveBeenCalled();
});

it('rebuilds a database that Android has closed as damaged', async () => {
  engines.get('guide-sha1.db').close();
  expect(await guideService.getPlaceDetail(place.id)).toMatchObject({
    nameEn: 'Benu',
  });
});
