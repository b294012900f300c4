import {getDistanceMeters} from '../../osm/geometry.js';
import {getNameKey} from './names/getNameKey.js';

const REDRAWN_RADIUS_METERS = 50;

function listMemberIds(cluster) {
  return cluster.members.map(member => member.id);
}

/** A mapper replaced a node with a building outline, or deleted and redrew it. */
function isRedrawn(storedPlace, {anchor}) {
  return (
    storedPlace.subcategory === anchor.subcategory &&
    getDistanceMeters(storedPlace, anchor) <= REDRAWN_RADIUS_METERS &&
    getNameKey(storedPlace.nameLocal, anchor.subcategory) ===
      getNameKey(anchor.names.local, anchor.subcategory)
  );
}

/**
 * Returns each cluster's place id, in a Map. Favourites, notes and reviews refer
 * to ids, so a place keeps the one in `storedPlaces` for as long as any of its
 * objects, or a redrawn copy, exists. An editorial id takes precedence, then
 * that of a town's node.
 */
export function assignPlaceIds(clusters, {storedPlaces, townOsmIds}) {
  const storedIds = new Set(storedPlaces.map(place => place.id));
  const idsByCluster = new Map();
  for (const cluster of clusters) {
    const memberIds = listMemberIds(cluster);
    const id = cluster.anchor.isEditorial
      ? cluster.anchor.id
      : (memberIds.find(memberId => townOsmIds.has(memberId)) ??
        memberIds.find(memberId => storedIds.has(memberId)));
    if (id) {
      idsByCluster.set(cluster, id);
    }
  }

  const currentIds = new Set([
    ...clusters.flatMap(listMemberIds),
    ...idsByCluster.values(),
  ]);
  let vanishedPlaces = storedPlaces.filter(place => !currentIds.has(place.id));
  for (const cluster of clusters.filter(each => !idsByCluster.has(each))) {
    const memberIds = listMemberIds(cluster);
    const predecessor =
      vanishedPlaces.find(place =>
        place.memberIds.some(id => memberIds.includes(id)),
      ) ?? vanishedPlaces.find(place => isRedrawn(place, cluster));
    vanishedPlaces = vanishedPlaces.filter(place => place !== predecessor);
    idsByCluster.set(cluster, predecessor?.id ?? cluster.anchor.id);
  }
  return idsByCluster;
}
