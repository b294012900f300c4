import {runInTransaction} from '../../database/runInTransaction.js';
import {findNearest} from '../../osm/geometry.js';
import {
  replaceClimateNormals,
  replaceEditorialEvents,
  replaceEditorialPlaces,
  replacePracticalFacts,
} from '../../queries/editorialContent.js';
import {
  deleteUnreferencedTowns,
  demoteEditorialTowns,
  lockTowns,
} from '../../queries/towns.js';
import {buildClimateNormals} from './buildClimateNormals.js';
import {readContent} from './readContent.js';
import {storeTowns} from './storeTowns.js';

/**
 * Replaces all editorial rows with the files in `contentDirectory` (default:
 * server/content), in one transaction.
 *
 * `demotedTownIds` in the result are towns that left towns.yaml while OSM or
 * operator rows still refer to them; they stay as towns of source `osm`.
 */
export async function importContent({pool, contentDirectory}) {
  const {towns, stations, sights, events, practicalFacts} =
    readContent(contentDirectory);
  const townIds = towns.map(town => town.id);
  const sightsWithTown = sights.map(sight => ({
    ...sight,
    town: sight.town ?? findNearest(sight, towns).id,
  }));
  const climateNormals = towns.map(town =>
    buildClimateNormals(
      town,
      stations.find(station => station.id === town.station),
    ),
  );

  return runInTransaction(pool, async client => {
    await lockTowns(client);
    await storeTowns(client, towns);
    await replaceEditorialPlaces(client, sightsWithTown);
    await replaceEditorialEvents(client, events);
    await replaceClimateNormals(client, climateNormals);
    await replacePracticalFacts(client, practicalFacts);
    await deleteUnreferencedTowns(client, 'editorial', townIds);
    return {
      townCount: towns.length,
      sightCount: sights.length,
      eventCount: events.length,
      practicalFactCount: practicalFacts.length,
      demotedTownIds: await demoteEditorialTowns(client, townIds),
    };
  });
}
