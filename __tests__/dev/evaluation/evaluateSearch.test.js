import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildGuide, buildPlace} from '../../support/guideFactories';

const place = buildPlace({nameEn: 'Salvia'});
let directory;

function runEvaluation(queries) {
  writeFileSync(path.join(directory, 'queries.json'), JSON.stringify(queries));
  return spawnSync(
    process.execPath,
    ['dev/evaluation/evaluateSearch.js', 'guide.json', 'queries.json'],
    {encoding: 'utf8', env: {...process.env, INIT_CWD: directory}},
  );
}

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'putokaz-search-'));
  writeFileSync(
    path.join(directory, 'guide.json'),
    JSON.stringify(buildGuide({places: [place]})),
  );
});

afterAll(() => rmSync(directory, {recursive: true}));

it('prints only the JSON results, for a query without a position too', () => {
  const {id, nameEn, category, subcategory, lat, lon} = place;
  expect(
    JSON.parse(runEvaluation([{query: 'аптека', language: 'ru'}]).stdout),
  ).toEqual([
    {
      query: 'аптека',
      elapsedMs: expect.any(Number),
      results: [{id, nameEn, category, subcategory, lat, lon}],
    },
  ]);
});

it('refuses input that is not an array of queries', () => {
  expect(runEvaluation({query: 'аптека'})).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('must be an array'),
  });
});
