export function isClosedWay(nodeIds) {
  return nodeIds.length >= 4 && nodeIds[0] === nodeIds.at(-1);
}

/**
 * Joins `ways` (arrays of node ids, in any order and direction) into closed
 * rings. Ways that close no ring, as at the edge of an extract, are dropped.
 */
export function assembleRings(ways) {
  const rings = ways.filter(isClosedWay);
  const openWays = ways.filter(way => way[0] !== way.at(-1));

  while (openWays.length > 0) {
    let ring = openWays.pop();
    while (!isClosedWay(ring)) {
      const endNodeId = ring.at(-1);
      const nextIndex = openWays.findIndex(
        way => way[0] === endNodeId || way.at(-1) === endNodeId,
      );
      if (nextIndex === -1) {
        break;
      }
      const [nextWay] = openWays.splice(nextIndex, 1);
      const orientedWay =
        nextWay[0] === endNodeId ? nextWay : nextWay.toReversed();
      ring = ring.concat(orientedWay.slice(1));
    }
    if (isClosedWay(ring)) {
      rings.push(ring);
    }
  }
  return rings;
}
