import {getDistanceMeters, isPointInRings} from '../../osm/geometry.js';

// How far apart two objects of one name can be and still be one place. Chains
// have branches next door to each other, while a beach is mapped in sections.
const DEFAULT_RADIUS_METERS = 60;
const SIGHT_RADIUS_METERS = 250;
// prettier-ignore
const RADIUS_METERS_BY_SUBCATEGORY = {
  atm: 15, pharmacy: 30, supermarket: 40, fuel: 80, hospital: 200, bus_station: 200,
  train_station: 300, ferry: 300, airport: 2000, settlement: 1500, town: 1500, beach: 700,
  monastery: 500, fortress: 400, lake: 1500, island: 1000, peak: 500, marina: 700,
  bay: 5000, canyon: 10000, valley: 5000, national_park: 20000, nature_reserve: 10000,
  cable_car: 4000, ski_resort: 1500,
};
const UNNAMED_RADIUS_METERS = 15;
const HOSTED_ATM_RADIUS_METERS = 30;
const WIKIDATA_RADIUS_METERS = 20000;

// Subcategories that mappers interchange for one object.
const SUBCATEGORY_GROUPS = [
  ['restaurant', 'cafe', 'bar', 'fast_food', 'bakery', 'ice_cream'],
  ['hospital', 'clinic'],
  ['church', 'monastery', 'archaeological_site'],
  [
    'fortress',
    'palace',
    'museum',
    'monument',
    'archaeological_site',
    'old_town',
  ],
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
      subcategories.includes('landmark')) ||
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
  return (
    anchor.category === 'sight' &&
    candidate.category === 'sight' &&
    hasCommonElement(anchor.foldedNames, candidate.foldedNames.slice(1))
  );
}

function isTwin(anchor, candidate, distance) {
  if (anchor.wikidata && anchor.wikidata === candidate.wikidata) {
    const isSameClass =
      anchor.category === 'sight'
        ? candidate.category === 'sight' || isSameKind(anchor, candidate)
        : anchor.subcategory === 'settlement' && isSameKind(anchor, candidate);
    if (isSameClass) {
      return true;
    }
  }
  const isOverlapping = () =>
    isInside(anchor, candidate) || isInside(candidate, anchor);
  const isUnnamed =
    anchor.nameKeys.length === 0 || candidate.nameKeys.length === 0;
  const hasMatchingName = isUnnamed
    ? anchor.subcategory === candidate.subcategory
    : hasSameName(anchor, candidate);
  if (!hasMatchingName) {
    return false;
  }
  if (candidate.isHosted) {
    return distance <= HOSTED_ATM_RADIUS_METERS;
  }
  const radius = isUnnamed
    ? UNNAMED_RADIUS_METERS
    : Math.max(getRadiusMeters(anchor), getRadiusMeters(candidate));
  const reach = (anchor.extentMeters + candidate.extentMeters) / 2;
  return distance <= radius || (distance <= 2 * reach && isOverlapping());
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

function findNearestTwinCluster(clusters, candidate) {
  let nearestCluster;
  let minDistance = WIKIDATA_RADIUS_METERS;
  for (const cluster of clusters) {
    const distance = getDistanceMeters(cluster.anchor, candidate);
    if (distance < minDistance && isTwin(cluster.anchor, candidate, distance)) {
      nearestCluster = cluster;
      minDistance = distance;
    }
  }
  return nearestCluster;
}

/**
 * Groups the candidates that are one place into `{anchor, members}`. `members`
 * are OSM candidates, best first; `anchor` is the editorial sight or the first
 * member. Each member matches the anchor itself, so a row of shops never chains.
 */
export function mergeTwins(osmCandidates, editorialCandidates) {
  const editorialClusters = editorialCandidates.map(anchor => ({
    anchor,
    members: [],
  }));
  const clustersByOsmId = new Map([
    ...editorialClusters.flatMap(cluster =>
      cluster.anchor.duplicateIds.map(id => [id, cluster]),
    ),
    ...editorialClusters.map(cluster => [cluster.anchor.id, cluster]),
  ]);
  const clustersByGroup = new Map([['sight', [...editorialClusters]]]);

  for (const candidate of osmCandidates.toSorted(compareCandidates)) {
    const group =
      candidate.subcategory === 'settlement' ? 'sight' : candidate.category;
    if (!clustersByGroup.has(group)) {
      clustersByGroup.set(group, []);
    }
    const clusters = clustersByGroup.get(group);
    const cluster =
      clustersByOsmId.get(candidate.id) ??
      findNearestTwinCluster(clusters, candidate);
    if (cluster) {
      cluster.members.push(candidate);
    } else {
      clusters.push({anchor: candidate, members: [candidate]});
    }
  }
  return [...clustersByGroup.values()]
    .flat()
    .filter(cluster => cluster.members.length > 0);
}
