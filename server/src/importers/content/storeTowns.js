import {
  listTowns,
  renameTown,
  upsertEditorialTown,
} from '../../queries/towns.js';

/**
 * Returns the id that the stored row needs so that `towns` can be upserted by id.
 * A row follows its OSM node, and its places and forecasts follow the row.
 */
function getTargetId(storedTown, towns, storedTowns) {
  const sameNodeTown = towns.find(town => town.osmId === storedTown.osmId);
  if (sameNodeTown) {
    return sameNodeTown.id;
  }
  const sameIdTown = towns.find(town => town.id === storedTown.id);
  if (!sameIdTown) {
    return storedTown.id;
  }
  const isNodeCorrection =
    storedTown.source === 'editorial' &&
    !storedTowns.some(({osmId}) => osmId === sameIdTown.osmId);
  // Otherwise the row is a different settlement with the same name.
  return isNodeCorrection
    ? storedTown.id
    : `${storedTown.id}-${storedTown.osmId}`;
}

/** Upserts the editorial `towns`, taking over the rows that the OSM importer made for them. */
export async function storeTowns(client, towns) {
  const storedTowns = await listTowns(client);
  const renames = storedTowns
    .map(storedTown => ({
      oldId: storedTown.id,
      newId: getTargetId(storedTown, towns, storedTowns),
    }))
    .filter(({oldId, newId}) => oldId !== newId);

  // Two passes, because one row's new id can be another row's old id.
  for (const {oldId} of renames) {
    await renameTown(client, oldId, `${oldId}~`);
  }
  for (const {oldId, newId} of renames) {
    await renameTown(client, `${oldId}~`, newId);
  }
  for (const town of towns) {
    await upsertEditorialTown(client, town);
  }
}
