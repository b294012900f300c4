import {listNearestPlaces} from '../../../src/services/location/listNearestPlaces';
import {KOTOR, moveNorth} from '../../support/app/points';

const places = [3, -1, 9, 2].map(id => ({id, ...moveNorth(KOTOR, id)}));
const listIds = options =>
  listNearestPlaces(places, KOTOR, options).map(place => place.id);

test('it lists the nearest `limit` places, nearest first', () => {
  expect(listIds({limit: 3})).toEqual([-1, 2, 3]);
});

test('it leaves out places beyond `maxDistanceKm`', () => {
  expect(listIds({limit: 3, maxDistanceKm: 2.5})).toEqual([-1, 2]);
});
