import {assembleRings, isClosedWay} from './assembleRings.js';
import {createNodeIndex} from './createNodeIndex.js';
import {readOsmElements} from './readOsmElements.js';

const AREA_RELATION_TYPES = ['multipolygon', 'boundary'];
const RING_ROLES = ['outer', 'inner', ''];

/**
 * Reads the tagged elements for which `isRelevant(tags, osmType)` is true, as
 * `{id: 'osm-way-1', tags, geometry}`. `geometry` is `{type: 'point', lon, lat}`,
 * `{type: 'line', coordinates}` or `{type: 'area', rings}`; every closed way is an
 * area, and rings are filled by the even-odd rule. A coordinate list is a flat
 * Float64Array `[lon, lat, ...]`.
 *
 * Throws an `InputError` for a missing, oversized, truncated or non-PBF file.
 */
export async function readOsmFeatures(filePath, isRelevant) {
  const nodeIndex = createNodeIndex();
  const nodeIdsByWayId = new Map();
  const features = [];

  function getWayGeometry({refs}) {
    const coordinates = nodeIndex.getCoordinates(refs);
    if (coordinates.length < 4) {
      return null;
    }
    const isComplete = coordinates.length === refs.length * 2;
    return isComplete && isClosedWay(refs)
      ? {type: 'area', rings: [coordinates]}
      : {type: 'line', coordinates};
  }

  function getRelationGeometry({tags, members}) {
    if (!AREA_RELATION_TYPES.includes(tags.type)) {
      return null;
    }
    const wayIds = members
      .filter(({type, role}) => type === 'way' && RING_ROLES.includes(role))
      .map(member => member.ref);
    const ways = [...new Set(wayIds)]
      .map(wayId => nodeIdsByWayId.get(wayId))
      .filter(Boolean);
    const rings = assembleRings(ways)
      .map(nodeIndex.getCoordinates)
      .filter(ring => ring.length >= 8);
    return rings.length > 0 ? {type: 'area', rings} : null;
  }

  function getGeometry(element) {
    if (element.type === 'node') {
      return {type: 'point', lon: element.lon, lat: element.lat};
    }
    return element.type === 'way'
      ? getWayGeometry(element)
      : getRelationGeometry(element);
  }

  await readOsmElements(filePath, element => {
    const {type, id, tags} = element;
    if (type === 'node') {
      nodeIndex.addNode(element);
    } else if (type === 'way') {
      nodeIdsByWayId.set(id, element.refs);
    }
    const geometry = tags && isRelevant(tags, type) && getGeometry(element);
    if (geometry) {
      features.push({id: `osm-${type}-${id}`, tags, geometry});
    }
  });
  return features;
}
