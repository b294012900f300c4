import {
  findNearest,
  getDistanceMeters,
  isPointInRings,
} from '../../osm/geometry.js';
import {createProximityIndex} from './createProximityIndex.js';

// How far apart two objects of one name can be and still be one place. Chains
// have branches next door to each other, while a beach is mapped in sections.
const DEFAULT_RADIUS_METERS = 60;
const SIGHT_RADIUS_METERS = 250;
// prettier-ignore
const RADIUS_METERS_BY_SUBCATEGORY = {
  atm: 15, pharmacy: 30, supermarket: 40, fuel: 80, hospital: 200, bus_station: 200,
  train_station: 300, ferry: 300, airport: 2000, settlement: 1500, town: 1500, beach: 700,
  monastery: 1000, fortress: 400, lake: 1500, island: 1000, peak: 500, marina: 700,
  bay: 5000, canyon: 10000, valley: 5000, national_park: 20000, nature_reserve: 10000,
  cable_car: 4000, ski_resort: 1500, museum: 400, waterfall: 400, landmark: 400,
};
const DEFAULT_UNNAMED_RADIUS_METERS = 15;
const UNNAMED_RADIUS_METERS_BY_SUBCATEGORY = {
  supermarket: 25,
  toilets: 30,
  fuel: 40,
  post: 50,
  parking: 60,
};
const HOSTED_ATM_RADIUS_METERS = 30;
const WIKIDATA_SEARCH_RADIUS_METERS = 5000;

// Subcategories that mappers interchange for one object.
const SUBCATEGORY_GROUPS = [
  ['restaurant', 'cafe', 'bar', 'fast_food'],
  ['cafe', 'fast_food', 'bakery', 'ice_cream'],
  ['hospital', 'clinic'],
  ['church', 'monastery', 'archaeological_site'],
  ['fortress', 'palace', 'monument', 'archaeological_site', 'old_town'],
  ['museum', 'palace', 'monument'],
  ['national_park', 'nature_reserve'],
  ['canyon', 'valley'],
  ['settlement', 'town'],
];

function hasCommonElement(first, second) {
  return first.some(element => second.includes(element));
}

function isSameKind(first, second) {
  const subcategories = [first.subcategory, second.subcategory];
  return (
    first.subcategory === second.subcategory ||
    (first.category === second.category &&
      (first.isKindVague || second.isKindVague)) ||
    SUBCATEGORY_GROUPS.some(group =>
      subcategories.every(subcategory => group.includes(subcategory)),
    )
  );
}

function getRadiusMeters({subcategory, category}) {
  return (
    RADIUS_METERS_BY_SUBCATEGORY[subcategory] ??
    (category === 'sight' ? SIGHT_RADIUS_METERS : DEFAULT_RADIUS_METERS)
  );
}

function isInside(candidate, {geometry}) {
  return geometry?.type === 'area' && isPointInRings(candidate, geometry.rings);
}

function hasSameName(anchor, candidate) {
  if (isSameKind(anchor, candidate)) {
    return hasCommonElement(anchor.nameKeys, candidate.nameKeys);
  }
  const [localName, ...translatedNames] = candidate.foldedNames;
  if (candidate.subcategory === 'settlement') {
    return (
      anchor.subcategory === 'old_town' && anchor.foldedNames[0] === localName
    );
  }
  // The translations carry a generic word, which tells Savina Beach from Savina Monastery.
  return (
    anchor.category === 'sight' &&
    candidate.category === 'sight' &&
    hasCommonElement(anchor.foldedNames, translatedNames)
  );
}

/** A branch carries its chain's item by mistake, so only sights and settlements count. */
function hasSameWikidataItem(anchor, candidate) {
  const isComparable =
    candidate.category === 'sight'
      ? anchor.category === 'sight'
      : candidate.subcategory === 'settlement' &&
        ['settlement', 'town', 'old_town'].includes(anchor.subcategory);
  return (
    isComparable &&
    Boolean(anchor.wikidata) &&
    anchor.wikidata === candidate.wikidata
  );
}

function isDuplicate(anchor, candidate) {
  if (hasSameWikidataItem(anchor, candidate)) {
    return true;
  }
  const isUnnamed =
    anchor.nameKeys.length === 0 || candidate.nameKeys.length === 0;
  const isNameCompatible = isUnnamed
    ? anchor.subcategory === candidate.subcategory
    : hasSameName(anchor, candidate);
  if (!isNameCompatible) {
    return false;
  }
  const distance = getDistanceMeters(anchor, candidate);
  if (candidate.isHosted) {
    return distance <= HOSTED_ATM_RADIUS_METERS;
  }
  const radius = isUnnamed
    ? (UNNAMED_RADIUS_METERS_BY_SUBCATEGORY[anchor.subcategory] ??
      DEFAULT_UNNAMED_RADIUS_METERS)
    : Math.max(getRadiusMeters(anchor), getRadiusMeters(candidate));
  return (
    distance <= radius ||
    isInside(anchor, candidate) ||
    isInside(candidate, anchor)
  );
}

/** No duplicate of `candidate` is farther away than this plus the duplicate's own search radius. */
function getSearchRadiusMeters(candidate) {
  return Math.max(
    getRadiusMeters(candidate),
    candidate.extentMeters,
    candidate.wikidata ? WIKIDATA_SEARCH_RADIUS_METERS : 0,
  );
}

/** The better-described object of a pair comes first, and gives the place its name and position. */
function compareCandidates(first, second) {
  const getRanks = candidate => [
    Number(!candidate.isHosted),
    Number(candidate.nameKeys.length > 0),
    Number(candidate.subcategory !== 'landmark'),
    // A settlement's node marks its centre; its area is an administrative outline.
    Number(
      candidate.subcategory === 'settlement' &&
        candidate.geometry.type === 'point',
    ),
    Number(Boolean(candidate.wikidata)),
    Object.keys(candidate.tags).length,
  ];
  const [firstRanks, secondRanks] = [first, second].map(getRanks);
  const index = firstRanks.findIndex(
    (rank, rankIndex) => rank !== secondRanks[rankIndex],
  );
  return index === -1
    ? first.id.localeCompare(second.id, 'en')
    : secondRanks[index] - firstRanks[index];
}

/**
 * Groups the candidates that are one place into `{anchor, members}`. `members`
 * are OSM candidates, best first; `anchor` is the editorial sight or the first
 * member. Each member matches the anchor itself, so a row of shops never chains.
 */
export function mergeDuplicates(osmCandidates, editorialCandidates) {
  const sortedCandidates = osmCandidates.toSorted(compareCandidates);
  const listNearby = createProximityIndex(
    [...editorialCandidates, ...sortedCandidates],
    getSearchRadiusMeters,
  );
  const editorialAnchorsByOsmId = new Map([
    ...editorialCandidates.flatMap(anchor =>
      anchor.duplicateIds.map(id => [id, anchor]),
    ),
    ...editorialCandidates.map(anchor => [anchor.id, anchor]),
  ]);
  const membersByAnchor = new Map(
    editorialCandidates.map(anchor => [anchor, []]),
  );

  function findDuplicateAnchor(candidate) {
    const anchors = listNearby(
      candidate,
      getSearchRadiusMeters(candidate),
    ).filter(
      other => membersByAnchor.has(other) && isDuplicate(other, candidate),
    );
    return findNearest(candidate, anchors);
  }

  for (const candidate of sortedCandidates) {
    const anchor =
      editorialAnchorsByOsmId.get(candidate.id) ??
      findDuplicateAnchor(candidate);
    if (anchor) {
      membersByAnchor.get(anchor).push(candidate);
    } else {
      membersByAnchor.set(candidate, [candidate]);
    }
  }
  return [...membersByAnchor]
    .map(([anchor, members]) => ({anchor, members}))
    .filter(cluster => cluster.members.length > 0);
}
