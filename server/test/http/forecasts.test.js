import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestApi} from '../support/startTestApi.js';

function insertKotorForecast(pool) {
  return pool.query(
    `INSERT INTO forecasts VALUES ('kotor', '2027-07-15', 35.5, 24, 95, 70)`,
  );
}

test('a forecast has seven consecutive days, across a year end', async t => {
  const {api, clock} = await startTestApi(t);
  clock.setTime('2027-12-29T10:00:00Z');
  const {body} = await api.get('/forecast?townId=kotor').expect(200);
  assert.deepEqual(
    body.map(row => row.date.slice(5)),
    ['12-29', '12-30', '12-31', '01-01', '01-02', '01-03', '01-04'],
  );
});

test("the first day is Montenegro's today", async t => {
  const {api, clock} = await startTestApi(t);
  clock.setTime('2027-07-14T22:30:00Z');
  const {body} = await api.get('/forecast?townId=kotor').expect(200);
  assert.equal(body[0].date, '2027-07-15');
});

test('a row with no import is labelled as climate', async t => {
  const {api} = await startTestApi(t);
  const {body} = await api.get('/forecast?townId=kotor').expect(200);
  assert.deepEqual(body[2], {
    date: '2027-07-16',
    tMax: 16,
    tMin: 6,
    weatherCode: 0,
    precipProb: 10,
    source: 'climate',
  });
});

test('an imported row takes precedence on its date', async t => {
  const {api, pool} = await startTestApi(t);
  await insertKotorForecast(pool);
  const {body} = await api.get('/forecast?townId=kotor').expect(200);
  assert.deepEqual(
    body.filter(row => row.source === 'forecast'),
    [
      {
        date: '2027-07-15',
        tMax: 35.5,
        tMin: 24,
        weatherCode: 95,
        precipProb: 70,
        source: 'forecast',
      },
    ],
  );
});

test('an imported row does not affect another town', async t => {
  const {api, pool} = await startTestApi(t);
  await insertKotorForecast(pool);
  const {body} = await api.get('/forecast?townId=zabljak').expect(200);
  assert.equal(body[1].source, 'climate');
});

test('an imported row is served one second later', async t => {
  const {api, pool, clock} = await startTestApi(t);
  await api.get('/forecast?townId=kotor').expect(200);
  await insertKotorForecast(pool);
  clock.advanceTime(1000);
  const {body} = await api.get('/forecast?townId=kotor').expect(200);
  assert.equal(body[1].source, 'forecast');
});

test('an unknown town gives 404', async t => {
  const {api} = await startTestApi(t);
  await api.get('/forecast?townId=atlantis').expect(404);
});

test('/forecasts repeats /forecast for every town with climate normals', async t => {
  const {api} = await startTestApi(t);
  const {body: rows} = await api.get('/forecast?townId=kotor').expect(200);
  await api.get('/forecasts').expect(200, [
    {townId: 'kotor', rows},
    {townId: 'zabljak', rows},
  ]);
});
