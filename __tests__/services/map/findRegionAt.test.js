import {findRegionAt} from '../../../src/services/map/findRegionAt';

// Two triangles with the same bbox.
const ITEMS = [
  {id: 'unpublished', remote: null},
  {
    id: 'coast',
    remote: {
      outline: [
        [18, 42],
        [20, 42],
        [18, 44],
      ],
    },
  },
  {
    id: 'north',
    remote: {
      outline: [
        [20, 44],
        [20, 42],
        [18, 44],
      ],
    },
  },
];

test.each([
  [{lat: 42.5, lon: 18.5}, 'coast'],
  [{lat: 43.5, lon: 19.5}, 'north'],
  [{lat: 43, lon: 17}, undefined],
])('%j is in %s', (point, expectedId) => {
  expect(findRegionAt(ITEMS, point)?.id).toBe(expectedId);
});
