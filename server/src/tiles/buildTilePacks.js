import {createArchive} from '../publishing/createArchive.js';
import {REGIONS} from '../regions.js';
import {createTileRenderer} from './createTileRenderer.js';
import {encodePng} from './encodePng.js';
import {getTilePath} from './mercator.js';
import {MIN_ZOOM, planCoverage} from './planCoverage.js';
import {quantizePixels} from './quantizePixels.js';
import {describeRegionShape} from './regionShapes.js';

const PACK_FORMAT_VERSION = 1;
// Tiles are drawn on the main thread while this many others are being compressed.
const MAX_PENDING_TILE_COUNT = 8;

async function renderTiles({source, plan, onProgress}) {
  const renderer = createTileRenderer(source);
  const totalCount = plan.flatMap(({tiles}) => tiles).length;
  const pendingTiles = [];
  for (const zoomPlan of plan) {
    const renderTile = renderer.prepareZoom(zoomPlan);
    for (const tile of zoomPlan.tiles) {
      const indexes = quantizePixels(renderTile(tile));
      pendingTiles.push(encodePng(indexes).then(bytes => ({...tile, bytes})));
      await pendingTiles.at(-MAX_PENDING_TILE_COUNT);
      onProgress({renderedCount: pendingTiles.length, totalCount});
    }
  }
  return Promise.all(pendingTiles);
}

/** Renders `source` and returns one artifact per region, as `publishArtifacts` takes them. */
export async function buildTilePacks({
  source,
  nativeZooms,
  places,
  onProgress,
}) {
  const {ringsByRegionId} = source;
  const maxZoom = nativeZooms.at(-1);
  const plan = planCoverage({nativeZooms, ringsByRegionId, places});
  const tiles = await renderTiles({source, plan, onProgress});

  return REGIONS.map(({id, name}) => ({
    id,
    formatVersion: PACK_FORMAT_VERSION,
    ...createArchive(
      tiles
        .filter(tile => tile.regionIds.includes(id))
        .map(tile => ({
          path: getTilePath(tile),
          bytes: tile.bytes,
          isCompressed: false,
        })),
    ),
    metadata: {
      name,
      ...describeRegionShape(ringsByRegionId[id]),
      minZoom: MIN_ZOOM,
      maxZoom,
      nativeZooms,
    },
  }));
}
