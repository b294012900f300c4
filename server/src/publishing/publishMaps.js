import {listMapTowns, listStreetLevelPlaces} from '../queries/mapContent.js';
import {buildTilePacks} from '../tiles/buildTilePacks.js';
import {loadExtractSource} from '../tiles/extractSource.js';
import {buildOverviewSource} from '../tiles/overviewSource.js';
import {
  OVERVIEW_NATIVE_ZOOMS,
  STREET_NATIVE_ZOOMS,
} from '../tiles/planCoverage.js';
import {publishArtifacts} from './publishArtifacts.js';

/**
 * Publishes the three tile packs: street-level ones from the OSM extract at
 * `extractPath`, or overview ones from the committed outline without it.
 * `onProgress({renderedCount, totalCount})` is called after each tile.
 */
export function publishMaps({
  pool,
  artifactDirectory,
  extractPath,
  onProgress = () => {},
}) {
  async function buildArtifacts() {
    const towns = await listMapTowns(pool);
    const places = await listStreetLevelPlaces(pool);
    const source = extractPath
      ? await loadExtractSource(extractPath, towns)
      : buildOverviewSource(towns);
    const nativeZooms = extractPath
      ? STREET_NATIVE_ZOOMS
      : OVERVIEW_NATIVE_ZOOMS;
    return buildTilePacks({source, nativeZooms, places, onProgress});
  }
  return publishArtifacts({pool, artifactDirectory, buildArtifacts});
}
