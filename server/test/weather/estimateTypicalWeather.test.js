import assert from 'node:assert/strict';
import {test} from 'node:test';
import {estimateTypicalWeather} from '../../src/weather/estimateTypicalWeather.js';

function buildMonths(fields, fieldsByMonthIndex = {}) {
  return Array.from({length: 12}, (_, monthIndex) => ({
    tMax: 20,
    tMin: 10,
    precipDays: 0,
    ...fields,
    ...fieldsByMonthIndex[monthIndex],
  }));
}

test('the middle of a month has its normals', () => {
  const months = buildMonths({}, {6: {tMax: 33.9, tMin: 21.6}});
  const {tMax, tMin} = estimateTypicalWeather(months, '2027-07-16');
  assert.deepEqual([tMax, tMin], [33.9, 21.6]);
});

test('days between two midpoints are interpolated across the new year', () => {
  const months = buildMonths({}, {11: {tMax: 31}, 0: {tMax: 0}});
  const dates = ['2027-12-17', '2027-12-31', '2028-01-01', '2028-01-15'];
  assert.deepEqual(
    dates.map(date => estimateTypicalWeather(months, date).tMax),
    [30, 16, 15, 1],
  );
});

test('the precipitation chance is the share of wet days in the month', () => {
  const months = buildMonths({precipDays: 7});
  assert.equal(estimateTypicalWeather(months, '2027-02-14').precipProb, 25);
});

for (const [name, fields, expectedCode] of [
  ['a dry month is clear', {precipDays: 3}, 0],
  ['an average month is partly cloudy', {precipDays: 9}, 2],
  ['a very wet month has rain', {precipDays: 13}, 61],
  ['a very wet cold month has snow', {precipDays: 13, tMax: 2, tMin: -7}, 71],
]) {
  test(name, () => {
    const weather = estimateTypicalWeather(buildMonths(fields), '2027-01-16');
    assert.equal(weather.weatherCode, expectedCode);
  });
}
