import {createRegion, getRegionZoom} from '../../../src/services/map/viewport';
import {KOTOR} from '../../support/app/points';

test('at zoom 0, 256 dp span the world', () => {
  expect(getRegionZoom({longitudeDelta: 360}, 256)).toBe(0);
});

test('getRegionZoom inverts createRegion', () => {
  const region = createRegion(KOTOR, 15.5, {width: 390, height: 844});
  expect(getRegionZoom(region, 390)).toBeCloseTo(15.5);
});

test('at 60° N a square map spans half as much latitude as longitude', () => {
  const region = createRegion({lat: 60, lon: 0}, 10, {width: 400, height: 400});
  expect(region.latitudeDelta / region.longitudeDelta).toBeCloseTo(0.5);
});
