import {InputError} from '../InputError.js';

const INITIAL_CAPACITY = 65536;
// OSM stores coordinates as integers of this resolution, so Int32 loses nothing.
const UNITS_PER_DEGREE = 1e7;

function doubleCapacity(array) {
  const resizedArray = new array.constructor(array.length * 2);
  resizedArray.set(array);
  return resizedArray;
}

/** Node coordinates by id, in typed arrays: a Map of millions of nodes takes ten times the memory. */
export function createNodeIndex() {
  let ids = new Float64Array(INITIAL_CAPACITY);
  let positions = new Int32Array(INITIAL_CAPACITY * 2);
  let nodeCount = 0;

  function findNodeIndex(id) {
    let low = 0;
    let high = nodeCount - 1;
    while (low <= high) {
      const middle = Math.floor((low + high) / 2);
      if (ids[middle] === id) {
        return middle;
      }
      if (ids[middle] < id) {
        low = middle + 1;
      } else {
        high = middle - 1;
      }
    }
    return -1;
  }

  return {
    addNode({id, lon, lat}) {
      if (nodeCount > 0 && id <= ids[nodeCount - 1]) {
        throw new InputError(
          `The extract is not sorted by id at node ${id}; run "osmium sort" on it`,
        );
      }
      if (nodeCount === ids.length) {
        ids = doubleCapacity(ids);
        positions = doubleCapacity(positions);
      }
      ids[nodeCount] = id;
      positions[nodeCount * 2] = Math.round(lon * UNITS_PER_DEGREE);
      positions[nodeCount * 2 + 1] = Math.round(lat * UNITS_PER_DEGREE);
      nodeCount += 1;
    },

    /** Returns `[lon, lat, ...]`, without the nodes that the extract lacks. */
    getCoordinates(nodeIds) {
      const coordinates = new Float64Array(nodeIds.length * 2);
      let length = 0;
      for (const id of nodeIds) {
        const index = findNodeIndex(id);
        if (index !== -1) {
          coordinates[length++] = positions[index * 2] / UNITS_PER_DEGREE;
          coordinates[length++] = positions[index * 2 + 1] / UNITS_PER_DEGREE;
        }
      }
      return coordinates.subarray(0, length);
    },
  };
}
