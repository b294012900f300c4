import Supercluster from 'supercluster';

export const MAX_MARKER_COUNT = 200;
// The position dot, and the selection's ring and pin.
const RESERVED_MARKER_COUNT = 3;
// Fewer, wider clusters leave the town names readable on a view of the country.
const getClusterRadiusDp = zoom => (zoom < 11 ? 72 : 46);
// Markers are mounted a little beyond the screen, so that a short pan shows no empty edge.
const VIEWPORT_MARGIN = 0.15;

function getBbox({latitude, longitude, latitudeDelta, longitudeDelta}) {
  const halfWidth = longitudeDelta * (0.5 + VIEWPORT_MARGIN);
  const halfHeight = latitudeDelta * (0.5 + VIEWPORT_MARGIN);
  return [
    longitude - halfWidth,
    latitude - halfHeight,
    longitude + halfWidth,
    latitude + halfHeight,
  ];
}

/**
 * Clusters `places` for the map. A zoom level is clustered when it is first
 * shown, so a change of chip costs one level and a pan only a lookup.
 */
export function createMarkerIndex(places) {
  const features = places.map(place => ({
    type: 'Feature',
    properties: {place},
    geometry: {type: 'Point', coordinates: [place.lon, place.lat]},
  }));
  const clusterersByZoom = new Map();

  function getClusterer(zoom) {
    if (!clusterersByZoom.has(zoom)) {
      const options = {
        minZoom: zoom,
        maxZoom: zoom,
        radius: getClusterRadiusDp(zoom),
        extent: 256,
      };
      clusterersByZoom.set(zoom, new Supercluster(options).load(features));
    }
    return clusterersByZoom.get(zoom);
  }

  /** Each marker is `{key, lat, lon}` with either `place`, or `placeCount` and `listPlaces()`. */
  function findMarkers(region, fractionalZoom) {
    const zoom = Math.max(0, Math.round(fractionalZoom));
    const clusterer = getClusterer(zoom);
    const clusters = clusterer.getClusters(getBbox(region), zoom);
    if (clusters.length > MAX_MARKER_COUNT - RESERVED_MARKER_COUNT) {
      return findMarkers(region, zoom - 1);
    }
    return clusters.map(({id, properties, geometry}) => {
      const [lon, lat] = geometry.coordinates;
      return properties.cluster
        ? {
            key: `cluster-${lat}-${lon}`,
            lat,
            lon,
            placeCount: properties.point_count,
            listPlaces: () =>
              clusterer
                .getLeaves(id, Infinity)
                .map(leaf => leaf.properties.place),
          }
        : {key: properties.place.id, lat, lon, place: properties.place};
    });
  }

  return {findMarkers};
}
