import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listShapeKinds} from '../../src/tiles/classifyTags.js';

// prettier-ignore
const CASES = [
  ['a road in a tunnel', 'line', {highway: 'primary', tunnel: 'yes'}, ['primary:tunnel']],
  ['a lane through a town gate', 'line', {highway: 'footway', tunnel: 'building_passage'}, ['footway']],
  ['a roundabout', 'area', {highway: 'primary'}, ['primary']],
  ['a paved square', 'area', {highway: 'pedestrian', area: 'yes'}, ['square']],
  ['a sidewalk', 'line', {highway: 'footway', footway: 'sidewalk'}, []],
  ['a planned road', 'line', {highway: 'proposed'}, []],
  ['a bastion', 'area', {building: 'yes', barrier: 'city_wall'}, ['building', 'cityWall']],
  ['a national park tagged as a protected area', 'area', {boundary: 'protected_area', name: 'Nacionalni park Lovćen'}, ['nationalPark']],
  ['a foreign national park', 'area', {boundary: 'national_park', name: 'Parku Kombëtar Alpet e Shqipërisë'}, []],
];

for (const [name, type, tags, expectedKinds] of CASES) {
  test(`${name} is drawn as [${expectedKinds}]`, () => {
    const feature = {id: 'osm-way-1', tags, geometry: {type}};

    assert.deepEqual(listShapeKinds(feature), expectedKinds);
  });
}
