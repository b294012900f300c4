import assert from 'node:assert/strict';
import {test} from 'node:test';
import {cullPath, joinPaths, simplifyPath} from '../../src/tiles/paths.js';
import {
  describeRegionShape,
  dissolveRings,
} from '../../src/tiles/regionShapes.js';
import {buildRectangle} from '../support/writeSyntheticExtract.js';

test('simplification drops only the vertices within the tolerance', () => {
  const path = [0, 0, 5, 0.4, 10, 0, 10, 10];

  assert.deepEqual(simplifyPath(path, 0.5), [0, 0, 10, 0, 10, 10]);
});

test('paths are joined in any order and direction', () => {
  // prettier-ignore
  const paths = [[1, 0, 2, 0], [3, 0, 2, 0], [0, 0, 1, 0]];

  assert.deepEqual(joinPaths(paths), [[0, 0, 1, 0, 2, 0, 3, 0]]);
});

test('culling keeps the corners of a ring that encloses the box', () => {
  const ring = [-5, -5, 5, -6, 15, -5, 15, 15, -5, 15, -5, -5];

  assert.deepEqual(
    cullPath(ring, [0, 0, 10, 10]),
    buildRectangle([-5, -5, 15, 15]).flat(),
  );
});

test('adjacent municipalities dissolve into one outline', () => {
  const rings = [
    buildRectangle([18, 42, 19, 43]).flat(),
    buildRectangle([19, 42, 20, 43]).flat(),
  ];

  const {bbox, outline} = describeRegionShape(dissolveRings(rings));

  assert.deepEqual(bbox, [18, 42, 20, 43]);
  assert.deepEqual(new Set(outline.map(([lon]) => lon)), new Set([18, 19, 20]));
});
