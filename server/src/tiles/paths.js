// A path is a flat list `[x, y, ...]`, in degrees or in pixels.

function getSquaredSegmentDistance(path, index, startIndex, endIndex) {
  const deltaX = path[endIndex] - path[startIndex];
  const deltaY = path[endIndex + 1] - path[startIndex + 1];
  const x = path[index] - path[startIndex];
  const y = path[index + 1] - path[startIndex + 1];
  const projection =
    (x * deltaX + y * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1);
  const fraction = Math.min(Math.max(projection, 0), 1);
  return (x - fraction * deltaX) ** 2 + (y - fraction * deltaY) ** 2;
}

/** Douglas-Peucker simplification; both ends are kept. */
export function simplifyPath(path, tolerance) {
  const simplifiedPath = [path[0], path[1]];
  const endIndexes = [path.length - 2];
  let startIndex = 0;
  while (endIndexes.length > 0) {
    const endIndex = endIndexes.at(-1);
    let farthestIndex = null;
    let maxDistance = tolerance ** 2;
    for (let index = startIndex + 2; index < endIndex; index += 2) {
      const distance = getSquaredSegmentDistance(
        path,
        index,
        startIndex,
        endIndex,
      );
      if (distance > maxDistance) {
        farthestIndex = index;
        maxDistance = distance;
      }
    }
    if (farthestIndex === null) {
      simplifiedPath.push(path[endIndex], path[endIndex + 1]);
      startIndex = endIndexes.pop();
    } else {
      endIndexes.push(farthestIndex);
    }
  }
  return simplifiedPath;
}

/** Positive for a ring that runs counterclockwise when y points up. */
export function getSignedArea(ring) {
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index += 2) {
    doubleArea +=
      (ring[index - 2] - ring[index]) *
      (ring[index - 1] + ring[index + 1] - 2 * ring[1]);
  }
  return doubleArea / 2;
}

export function getRingArea(ring) {
  return Math.abs(getSignedArea(ring));
}

export function findLargestRing(rings) {
  return rings.reduce((largestRing, ring) =>
    getRingArea(ring) > getRingArea(largestRing) ? ring : largestRing,
  );
}

export function isClosedPath(path) {
  return path[0] === path.at(-2) && path[1] === path.at(-1);
}

/** Converts a path to `[[x, y], ...]`. */
export function listVertices(path) {
  return Array.from({length: path.length / 2}, (_, index) => [
    path[index * 2],
    path[index * 2 + 1],
  ]);
}

export function reversePath(path) {
  return listVertices(path).reverse().flat();
}

/** Joins paths that share an end into longer ones. A result has the direction of its first path. */
export function joinPaths(paths) {
  const getStartKey = path => `${path[0]},${path[1]}`;
  const getEndKey = path => `${path.at(-2)},${path.at(-1)}`;
  const pathsByEnd = new Map();
  for (const path of paths) {
    for (const key of [getStartKey(path), getEndKey(path)]) {
      pathsByEnd.set(key, [...(pathsByEnd.get(key) ?? []), path]);
    }
  }
  const unusedPaths = new Set(paths);

  function extendChain(chain) {
    while (!isClosedPath(chain)) {
      const key = getEndKey(chain);
      const nextPath = pathsByEnd.get(key).find(path => unusedPaths.has(path));
      if (!nextPath) {
        break;
      }
      unusedPaths.delete(nextPath);
      const isForward = getStartKey(nextPath) === key;
      chain.push(...(isForward ? nextPath : reversePath(nextPath)).slice(2));
    }
    return chain;
  }

  const chains = [];
  for (const path of unusedPaths) {
    unusedPaths.delete(path);
    chains.push(extendChain(reversePath(extendChain(reversePath(path)))));
  }
  return chains;
}

/** A bit mask of the sides of `box` beyond which the vertex lies. */
function getOutcode(x, y, [left, top, right, bottom]) {
  return (
    (x < left ? 1 : 0) +
    (x > right ? 2 : 0) +
    (y < top ? 4 : 0) +
    (y > bottom ? 8 : 0)
  );
}

/** Drops the vertices that have no effect on how `path` is filled or stroked inside `box`. */
export function cullPath(path, box) {
  const culledPath = [path[0], path[1]];
  let keptOutcode = getOutcode(path[0], path[1], box);
  let outcode = getOutcode(path[2], path[3], box);
  for (let index = 2; index < path.length - 2; index += 2) {
    const nextOutcode = getOutcode(path[index + 2], path[index + 3], box);
    // eslint-disable-next-line no-bitwise
    if ((keptOutcode & outcode & nextOutcode) === 0) {
      culledPath.push(path[index], path[index + 1]);
      keptOutcode = outcode;
    }
    outcode = nextOutcode;
  }
  culledPath.push(path.at(-2), path.at(-1));
  return culledPath;
}
