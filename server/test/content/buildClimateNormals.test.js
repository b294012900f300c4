import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildClimateNormals} from '../../src/importers/content/buildClimateNormals.js';
import {buildStation, buildTown} from '../support/contentFixtures.js';

function buildNormalsAt(elevation) {
  const station = buildStation({elevation: 600});
  return buildClimateNormals(buildTown({elevation}), station);
}

test('a town 400 m above its station is 2.6 degrees colder, with the same precipitation', () => {
  const {months, isElevationCorrected} = buildNormalsAt(1000);

  assert.equal(isElevationCorrected, true);
  assert.deepEqual(months[0], {
    tMax: 17.4,
    tMin: 7.4,
    precipDays: 8,
    precipMm: 100,
  });
});

test('a town below its station is warmer', () => {
  assert.equal(buildNormalsAt(400).months[0].tMax, 21.3);
});

test("a town within 50 m of its station has the station's values", () => {
  const {months, isElevationCorrected} = buildNormalsAt(640);

  assert.equal(isElevationCorrected, false);
  assert.equal(months[0].tMax, 20);
});
