import {getBoundingBox, isPointInRings} from '../osm/geometry.js';
import {OUTLINE} from '../outline.js';
import {
  expandBox,
  getTileBox,
  getTilePath,
  listTilesInBox,
  projectBox,
  projectPath,
  projectPoint,
  TILE_SIZE,
} from './mercator.js';
import {simplifyPath} from './paths.js';

export const MIN_ZOOM = 7;
const COUNTRY_MAX_ZOOM = 10;
const REGION_MAX_ZOOM = 13;
const OLD_TOWN_ZOOM = 17;

/** The highest zoom of each level of detail. */
export const OVERVIEW_NATIVE_ZOOMS = [COUNTRY_MAX_ZOOM, 12];
export const STREET_NATIVE_ZOOMS = [
  COUNTRY_MAX_ZOOM,
  REGION_MAX_ZOOM,
  14,
  16,
  OLD_TOWN_ZOOM,
];

// Half the long side of a 13-inch tablet, in tile pixels.
const COUNTRY_MARGIN = 1366;
// Pixels around a place that are covered, by zoom.
const PLACE_MARGINS = {14: 24, 15: 40, 16: 56};

// [west, south, east, north]
// prettier-ignore
const OLD_TOWN_BOXES = {
  kotor: [18.7675, 42.4212, 18.7765, 42.4272],
  budva: [18.8355, 42.2765, 18.8405, 42.2800],
  hercegNovi: [18.5345, 42.4495, 18.5405, 42.4540],
  perast: [18.6950, 42.4845, 18.7030, 42.4885],
  svetiStefan: [18.8895, 42.2545, 18.8935, 42.2568],
  stariBar: [19.1325, 42.0910, 19.1375, 42.0950],
  ulcinj: [19.1990, 41.9235, 19.2035, 41.9275],
};

function removeDuplicates(tiles) {
  return [...new Map(tiles.map(tile => [getTilePath(tile), tile])).values()];
}

/** The tile itself and its eight neighbours. */
function listAdjacentTiles(tile) {
  return listTilesInBox(expandBox(getTileBox(tile), 1), tile.zoom);
}

/** Adds the tiles that lie between two of `tiles`, so that a town has no holes. */
function closeGaps(tiles) {
  const tilePaths = new Set(tiles.map(getTilePath));
  return removeDuplicates(tiles.flatMap(listAdjacentTiles)).filter(
    ({zoom, x, y}) => {
      const isCovered = (deltaX, deltaY) =>
        tilePaths.has(getTilePath({zoom, x: x + deltaX, y: y + deltaY}));
      return (
        isCovered(0, 0) ||
        (isCovered(-1, 0) && isCovered(1, 0)) ||
        (isCovered(0, -1) && isCovered(0, 1))
      );
    },
  );
}

function listPlaceTiles(places, zoom) {
  const tiles = places.flatMap(place => {
    const [x, y] = projectPoint(place, zoom);
    return listTilesInBox(expandBox([x, y, x, y], PLACE_MARGINS[zoom]), zoom);
  });
  return closeGaps(removeDuplicates(tiles));
}

/** Returns a predicate for the tiles at `zoom` that `rings` touch or enclose. */
function createTileTest(rings, zoom) {
  const pixelRings = rings.map(ring =>
    simplifyPath(projectPath(ring, zoom), 1),
  );
  const edgeTilePaths = new Set();
  for (const ring of pixelRings) {
    for (let index = 2; index < ring.length; index += 2) {
      const edgeBox = getBoundingBox([ring.slice(index - 2, index + 2)]);
      listTilesInBox(edgeBox, zoom).forEach(tile =>
        edgeTilePaths.add(getTilePath(tile)),
      );
    }
  }
  return tile =>
    edgeTilePaths.has(getTilePath(tile)) ||
    isPointInRings(
      {lon: tile.x * TILE_SIZE, lat: tile.y * TILE_SIZE},
      pixelRings,
    );
}

/** Returns a function from a tile at `zoom` to the ids of the regions that it touches. */
function createRegionLookup(ringsByRegionId, zoom) {
  const tileTests = Object.entries(ringsByRegionId).map(
    ([regionId, rings]) => ({
      regionId,
      isTouching: createTileTest(rings, zoom),
    }),
  );
  return tile =>
    tileTests
      .filter(({isTouching}) => isTouching(tile))
      .map(({regionId}) => regionId);
}

function planZoom({zoom, ringsByRegionId, places}) {
  const countryTiles = () =>
    listTilesInBox(
      expandBox(
        projectBox(getBoundingBox(OUTLINE.montenegro), zoom),
        COUNTRY_MARGIN,
      ),
      zoom,
    );
  if (zoom <= COUNTRY_MAX_ZOOM) {
    const regionIds = Object.keys(ringsByRegionId);
    return countryTiles().map(tile => ({...tile, regionIds}));
  }

  let tiles;
  if (zoom <= REGION_MAX_ZOOM) {
    tiles = countryTiles();
  } else if (zoom < OLD_TOWN_ZOOM) {
    tiles = listPlaceTiles(places, zoom);
  } else {
    tiles = removeDuplicates(
      Object.values(OLD_TOWN_BOXES).flatMap(box =>
        listTilesInBox(projectBox(box, zoom), zoom),
      ),
    );
  }

  const listRegionIds = createRegionLookup(ringsByRegionId, zoom);
  return tiles
    .map(tile => {
      // A tile at sea or abroad goes with the regions next to it.
      const ownRegionIds = listRegionIds(tile);
      const regionIds =
        ownRegionIds.length > 0
          ? ownRegionIds
          : [...new Set(listAdjacentTiles(tile).flatMap(listRegionIds))];
      return {...tile, regionIds};
    })
    .filter(tile => tile.regionIds.length > 0);
}

/**
 * Decides which tiles exist and which packs hold each.
 *
 * @returns {Map<number, {zoom: number, x: number, y: number, regionIds: string[]}[]>} the tiles by zoom
 */
export function planCoverage({maxZoom, ringsByRegionId, places}) {
  const tilesByZoom = new Map();
  for (let zoom = MIN_ZOOM; zoom <= maxZoom; zoom += 1) {
    tilesByZoom.set(zoom, planZoom({zoom, ringsByRegionId, places}));
  }
  return tilesByZoom;
}
