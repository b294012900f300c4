import {getLatinName} from '../osm/latinName.js';

// A rule is [kind, key, ...values]; with no values, any value but "no" matches.
// The first matching rule decides.

// prettier-ignore
const AREA_RULES = [
  ['building', 'building'],
  ['water', 'natural', 'water'],
  ['water', 'landuse', 'reservoir'],
  ['water', 'waterway', 'riverbank'],
  ['sand', 'natural', 'beach', 'sand'],
  ['forest', 'natural', 'wood'],
  ['forest', 'landuse', 'forest'],
  ['grass', 'natural', 'scrub', 'heath', 'wetland'],
  ['grass', 'landuse', 'orchard', 'vineyard'],
  ['rock', 'natural', 'bare_rock', 'scree', 'shingle'],
  ['park', 'leisure', 'park', 'garden', 'pitch', 'stadium'],
  ['park', 'landuse', 'grass', 'cemetery', 'village_green', 'recreation_ground'],
  ['builtUp', 'landuse', 'residential', 'commercial', 'retail', 'industrial'],
  ['apron', 'aeroway', 'apron'],
  ['pierArea', 'man_made', 'pier', 'breakwater'],
  ['square', 'place', 'square'],
];

// prettier-ignore
const LINE_RULES = [
  ['motorway', 'highway', 'motorway', 'trunk'],
  ['primary', 'highway', 'primary'],
  ['secondary', 'highway', 'secondary', 'motorway_link', 'trunk_link', 'primary_link'],
  ['tertiary', 'highway', 'tertiary', 'secondary_link', 'tertiary_link'],
  ['unclassified', 'highway', 'unclassified'],
  ['residential', 'highway', 'residential', 'living_street'],
  ['pedestrian', 'highway', 'pedestrian'],
  ['service', 'highway', 'service'],
  ['track', 'highway', 'track'],
  ['footway', 'highway', 'footway', 'cycleway'],
  ['steps', 'highway', 'steps'],
  ['trail', 'highway', 'path', 'bridleway', 'via_ferrata'],
  ['rail', 'railway', 'rail'],
  ['ferry', 'route', 'ferry'],
  ['cableCar', 'aerialway', 'cable_car', 'gondola', 'chair_lift'],
  ['runway', 'aeroway', 'runway'],
  ['taxiway', 'aeroway', 'taxiway'],
  ['river', 'waterway', 'river'],
  ['stream', 'waterway', 'stream', 'canal'],
  ['cityWall', 'barrier', 'city_wall'],
  ['cityWall', 'historic', 'citywalls', 'castle_wall'],
  ['pier', 'man_made', 'pier', 'breakwater', 'groyne'],
  ['pier', 'waterway', 'dam'],
  ['wall', 'barrier', 'wall'],
];

// Detail that clutters a street map and helps no traveller.
// prettier-ignore
const OMISSION_RULES = [
  ['omitted', 'footway', 'sidewalk', 'crossing'],
  ['omitted', 'service', 'parking_aisle', 'driveway', 'yard', 'siding', 'spur'],
];

// prettier-ignore
const POINT_LABEL_RULES = [
  ['town', 'place', 'city', 'town'],
  ['village', 'place', 'village'],
  ['suburb', 'place', 'suburb', 'quarter', 'neighbourhood'],
  ['hamlet', 'place', 'hamlet'],
  ['peak', 'natural', 'peak'],
  ['cove', 'natural', 'bay'],
  ['station', 'railway', 'station', 'halt'],
];

// prettier-ignore
const AREA_LABEL_RULES = [
  [null, 'water', 'river', 'wastewater', 'basin'],
  ['lake', 'natural', 'water'],
  ['bay', 'natural', 'bay'],
  ['island', 'place', 'island', 'islet'],
  ['airport', 'aeroway', 'aerodrome'],
  ['beach', 'natural', 'beach'],
  ['park', 'leisure', 'park'],
  ['square', 'place', 'square'],
  ['square', 'highway', 'pedestrian'],
];

const LINE_LABEL_KINDS = {
  motorway: 'mainStreet',
  primary: 'mainStreet',
  secondary: 'mainStreet',
  tertiary: 'mainStreet',
  unclassified: 'street',
  residential: 'street',
  pedestrian: 'street',
  footway: 'lane',
  steps: 'lane',
  service: 'lane',
  river: 'river',
  ferry: 'ferry',
};

function hasTag(tags, key) {
  return tags[key] !== undefined && tags[key] !== 'no';
}

function findKind(rules, tags) {
  const matchingRule = rules.find(
    rule =>
      hasTag(tags, rule[1]) &&
      (rule.length === 2 || rule.includes(tags[rule[1]], 2)),
  );
  return matchingRule?.[0] ?? null;
}

/** The five parks are tagged inconsistently, and foreign ones reach into the extract. */
function isNationalPark(tags) {
  return (
    ['national_park', 'protected_area'].includes(tags.boundary) &&
    /^Nacionalni park /.test(getLatinName(tags))
  );
}

function getAreaKind(rules, tags) {
  return isNationalPark(tags) ? 'nationalPark' : findKind(rules, tags);
}

function getLineKind(tags) {
  const kind = findKind(LINE_RULES, tags);
  if (!kind || findKind(OMISSION_RULES, tags)) {
    return null;
  }
  if (hasTag(tags, 'tunnel') && tags.tunnel !== 'building_passage') {
    return `${kind}:tunnel`;
  }
  return kind;
}

/** The kinds under which `layers.js` draws a feature: an area, a line, both or neither. */
export function listShapeKinds({id, tags, geometry}) {
  if (geometry.type === 'point') {
    return [];
  }
  const lineKind = getLineKind(tags);
  if (geometry.type === 'line') {
    return lineKind ? [lineKind] : [];
  }
  const isPavedArea =
    ['pedestrian', 'footway'].includes(lineKind) &&
    (tags.area === 'yes' || id.startsWith('osm-relation-'));
  if (isPavedArea) {
    return ['square'];
  }
  return [getAreaKind(AREA_RULES, tags), lineKind].filter(Boolean);
}

/** The key in `LABEL_STYLES` for a feature's name, or null when it gets no label. */
export function getLabelKind({tags, geometry}) {
  if (geometry.type === 'point') {
    return findKind(POINT_LABEL_RULES, tags);
  }
  return geometry.type === 'area'
    ? getAreaKind(AREA_LABEL_RULES, tags)
    : (LINE_LABEL_KINDS[getLineKind(tags)] ?? null);
}

export function isMapFeature(tags, osmType) {
  const ruleLists =
    osmType === 'node'
      ? [POINT_LABEL_RULES]
      : [AREA_RULES, LINE_RULES, AREA_LABEL_RULES];
  return ruleLists.some(rules => findKind(rules, tags)) || isNationalPark(tags);
}
