import {
  getBoundingBox,
  getExtentMeters,
  getRepresentativePoint,
  isPointInRings,
} from '../osm/geometry.js';
import {getLatinName} from '../osm/latinName.js';
import {getLabelKind} from './classifyTags.js';
import {projectPath} from './mercator.js';
import {
  findLargestRing,
  getRingArea,
  joinPaths,
  listVertices,
  simplifyPath,
} from './paths.js';

const MIN_SUMMIT_ELEVATION_METERS = 1600;
const MAX_TEXT_LENGTH = 40;
const ROAD_NUMBER_PATTERN = /^(A1|[MR]-\d+(\.\d)?)$/;
// The country's border is simplified to this many degrees before points are tested against it.
const BORDER_TOLERANCE = 0.0005;
const ANCHOR_GRID_SIZE = 12;
const MAX_ANCHOR_COUNT = 6;

const ABBREVIATIONS = [
  [/^Nacionalni park /, 'NP '],
  [/^Bulevar /, 'Bul. '],
  [/^[Uu]lica (?=\p{Lu}\S* \S)/u, ''],
];

function getLabelText(tags) {
  // A feature on the border carries its name in two languages.
  const name = getLatinName(tags)?.split(' / ')[0].normalize();
  const text = ABBREVIATIONS.reduce(
    (result, [pattern, replacement]) => result?.replace(pattern, replacement),
    name,
  );
  return text && text.length <= MAX_TEXT_LENGTH ? text : null;
}

/** Points inside an area, those farthest from its edge first. */
function listAnchors(geometry) {
  const [west, south, east, north] = getBoundingBox(geometry.rings);
  const vertices = geometry.rings.flatMap(listVertices);
  const anchors = [];
  for (let row = 1; row < ANCHOR_GRID_SIZE; row += 1) {
    for (let column = 1; column < ANCHOR_GRID_SIZE; column += 1) {
      const lon = west + ((east - west) * column) / ANCHOR_GRID_SIZE;
      const lat = south + ((north - south) * row) / ANCHOR_GRID_SIZE;
      if (isPointInRings({lat, lon}, geometry.rings)) {
        // Text is wider than tall, so horizontal clearance counts for less.
        const clearance = vertices.reduce(
          (least, [x, y]) =>
            Math.min(least, ((x - lon) / 2) ** 2 + (y - lat) ** 2),
          Infinity,
        );
        anchors.push({lat, lon, clearance});
      }
    }
  }
  anchors.sort((first, second) => second.clearance - first.clearance);
  return [
    ...anchors.slice(0, MAX_ANCHOR_COUNT),
    getRepresentativePoint(geometry),
  ];
}

function listAreaLabels(kind, text, geometry) {
  const ring = findLargestRing(geometry.rings);
  const extent = Math.sqrt(getRingArea(projectPath(ring, 0)));
  const points = listAnchors(geometry);
  const label = {
    kind,
    text,
    points,
    extentAtZoomZero: extent,
    importance: extent,
  };
  if (kind !== 'lake') {
    return [label];
  }
  // Until a lake's name fits inside it, the name stands on its southern or northern shore.
  const [{lat, lon}] = points;
  const latOffset = Math.sqrt(getRingArea(ring));
  const shorePoints = [
    {lat: lat - latOffset, lon},
    {lat: lat + latOffset, lon},
  ];
  return [label, {...label, kind: 'smallLake', points: shorePoints}];
}

function buildPeakLabel(text, {tags, geometry}) {
  const elevation = Math.round(parseFloat(tags.ele));
  if (Number.isNaN(elevation)) {
    return null;
  }
  // A Wikidata entry marks the peaks that people know by name.
  const isSummit = tags.wikidata && elevation >= MIN_SUMMIT_ELEVATION_METERS;
  return {
    kind: isSummit ? 'summit' : 'peak',
    text,
    caption: `${elevation} m`,
    points: [geometry],
    importance: elevation,
  };
}

function buildPointLabel(kind, text, feature) {
  if (kind === 'peak') {
    return buildPeakLabel(text, feature);
  }
  const importance = parseInt(feature.tags.population, 10) || 0;
  return {kind, text, points: [feature.geometry], importance};
}

/** One label for each connected run of the `ways` that share a kind and a text. */
function buildLineLabels(ways) {
  const groups = new Map();
  for (const {kind, text, coordinates} of ways) {
    const key = `${kind} ${text}`;
    if (!groups.has(key)) {
      groups.set(key, {kind, text, paths: []});
    }
    groups.get(key).paths.push(coordinates);
  }
  return [...groups.values()].flatMap(({kind, text, paths}) =>
    joinPaths(paths).map(line => ({
      kind,
      text,
      line,
      importance: getExtentMeters({type: 'line', coordinates: line}),
    })),
  );
}

/** Every numbered way offers one position; `repeatDistance` thins them out. */
function listRoadNumberLabels(features) {
  return features
    .filter(
      ({tags, geometry}) =>
        geometry.type === 'line' &&
        tags.highway &&
        !tags.tunnel &&
        ROAD_NUMBER_PATTERN.test(tags.ref),
    )
    .map(({tags, geometry}) => ({
      kind: 'roadNumber',
      text: tags.ref,
      points: [getRepresentativePoint(geometry)],
      importance: getExtentMeters(geometry),
    }));
}

/** The labels of the extract's `features`, as `placeLabels` takes them. */
export function listExtractLabels(features, countryRings) {
  const pointLabels = [];
  const namedWays = [];
  for (const feature of features) {
    const {tags, geometry} = feature;
    const text = getLabelText(tags);
    const kind = text && getLabelKind(feature);
    if (!kind) {
      continue;
    }
    if (geometry.type === 'line') {
      namedWays.push({kind, text, coordinates: geometry.coordinates});
    } else if (geometry.type === 'area') {
      pointLabels.push(...listAreaLabels(kind, text, geometry));
    } else {
      pointLabels.push(buildPointLabel(kind, text, feature));
    }
  }
  const borderRings = countryRings.map(ring =>
    simplifyPath(ring, BORDER_TOLERANCE),
  );
  // Many summits stand on the border itself.
  const isDomestic = ({kind, points}) =>
    kind === 'summit' ||
    points.some(point => isPointInRings(point, borderRings));
  return [
    ...pointLabels.filter(Boolean).filter(isDomestic),
    ...listRoadNumberLabels(features),
    ...buildLineLabels(namedWays),
  ];
}
