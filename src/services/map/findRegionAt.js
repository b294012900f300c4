function isInsideRing(ring, {lat, lon}) {
  let isInside = false;
  ring.forEach(([startLon, startLat], index) => {
    const [endLon, endLat] = ring[(index + 1) % ring.length];
    const crossesLatitude = startLat > lat !== endLat > lat;
    if (
      crossesLatitude &&
      lon <
        startLon +
          ((lat - startLat) * (endLon - startLon)) / (endLat - startLat)
    ) {
      isInside = !isInside;
    }
  });
  return isInside;
}

/** The map download item whose region contains `point`, or undefined. */
export function findRegionAt(mapItems, point) {
  return mapItems.find(
    item => item.remote && isInsideRing(item.remote.outline, point),
  );
}
