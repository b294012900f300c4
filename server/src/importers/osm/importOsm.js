import {runInTransaction} from '../../database/runInTransaction.js';
import {InputError} from '../../InputError.js';
import {
  listEditorialSights,
  listOsmPlaces,
  replaceOsmPlaces,
} from '../../queries/osmImport.js';
import {
  deleteUnreferencedTowns,
  listTowns,
  lockTowns,
  upsertOsmTowns,
} from '../../queries/towns.js';
import {buildImport} from './buildImport.js';
import {readCountry} from './readCountry.js';

const MAX_REMOVED_FRACTION = 0.5;

function countByCategory(places) {
  const counts = {};
  for (const {category} of places) {
    counts[category] = (counts[category] ?? 0) + 1;
  }
  return counts;
}

/**
 * Replaces the places and towns from OpenStreetMap with those in the extract at
 * `filePath`, in one transaction. Throws an `InputError`, and changes nothing,
 * for an extract that is incomplete or would remove most places.
 */
export async function importOsm({pool, filePath}) {
  const country = await readCountry(filePath);

  return runInTransaction(pool, async client => {
    await lockTowns(client);
    const storedPlaces = await listOsmPlaces(client);
    const {places, osmTowns} = buildImport(country, {
      storedPlaces,
      storedTowns: await listTowns(client),
      editorialSights: await listEditorialSights(client),
    });

    const placeIds = new Set(places.map(place => place.id));
    const removedCount = storedPlaces.filter(
      ({id}) => !placeIds.has(id),
    ).length;
    if (removedCount > storedPlaces.length * MAX_REMOVED_FRACTION) {
      throw new InputError(
        `${filePath} would remove ${removedCount} of ${storedPlaces.length} places, ` +
          'so it is probably incomplete. Nothing was changed.',
      );
    }

    await upsertOsmTowns(client, osmTowns);
    await replaceOsmPlaces(client, places);
    await deleteUnreferencedTowns(
      client,
      'osm',
      osmTowns.map(town => town.id),
    );
    return {
      placeCount: places.length,
      addedCount: places.length - (storedPlaces.length - removedCount),
      removedCount,
      townCount: osmTowns.length,
      countsByCategory: countByCategory(places),
    };
  });
}
