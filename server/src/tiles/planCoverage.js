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
  ulcinj: [19.1990, 41.9225, 19.2035, 41.9275],
};

function removeDuplicates(tiles) {
  return [...new Map(tiles.map(tile => [getTilePath(tile), tile])).values()];
}

/** The tile itself and its eight neighbours. */
function listAdjacentTiles(tile) {
  return listTilesInBox(expandBox(getTileBox(tile), 1), tile.zoom);
}

function getParentTile({zoom, x, y}) {
  return {zoom: zoom - 1, x: Math.floor(x / 2), y: Math.floor(y / 2)};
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

/** The tiles that the segment `[x, y, x, y]` crosses, and at most a few that it just misses. */
function listSegmentTiles(segment, zoom) {
  const [startX, startY, endX, endY] = segment;
  if (Math.hypot(endX - startX, endY - startY) <= TILE_SIZE / 4) {
    return listTilesInBox(getBoundingBox([segment]), zoom);
  }
  const middle = [(startX + endX) / 2, (startY + endY) / 2];
  return [
    ...listSegmentTiles([startX, startY, ...middle], zoom),
    ...listSegmentTiles([...middle, endX, endY], zoom),
  ];
}

/** Returns a predicate for the tiles at `zoom` that `rings` touch or enclose. */
function createTileTest(rings, zoom) {
  const pixelRings = rings.map(ring =>
    simplifyPath(projectPath(ring, zoom), 1),
  );
  const edgeTilePaths = new Set();
  for (const ring of pixelRings) {
    for (let index = 2; index < ring.length; index += 2) {
      for (const tile of listSegmentTiles(
        ring.slice(index - 2, index + 2),
        zoom,
      )) {
        edgeTilePaths.add(getTilePath(tile));
      }
    }
  }
  return tile =>
    edgeTilePaths.has(getTilePath(tile)) ||
    isPointInRings(
      {lon: tile.x * TILE_SIZE, lat: tile.y * TILE_SIZE},
      pixelRings,
    );
}

/** Returns a function from a tile to the ids of the regions whose packs hold it. */
function createRegionLookup(ringsByRegionId) {
  const regionIds = Object.keys(ringsByRegionId);
  const tileTestsByZoom = new Map();

  function listTouchedRegionIds(tile) {
    if (!tileTestsByZoom.has(tile.zoom)) {
      tileTestsByZoom.set(
        tile.zoom,
        regionIds.map(id => createTileTest(ringsByRegionId[id], tile.zoom)),
      );
    }
    const tileTests = tileTestsByZoom.get(tile.zoom);
    return regionIds.filter((_, index) => tileTests[index](tile));
  }

  return function listRegionIds(tile) {
    if (tile.zoom <= COUNTRY_MAX_ZOOM) {
      return regionIds;
    }
    const touchedRegionIds = listTouchedRegionIds(tile);
    if (touchedRegionIds.length > 0) {
      return touchedRegionIds;
    }
    // The sea, Lake Skadar and a strip abroad belong to no municipality.
    return tile.zoom > REGION_MAX_ZOOM
      ? listRegionIds(getParentTile(tile))
      : [...new Set(listAdjacentTiles(tile).flatMap(listTouchedRegionIds))];
  };
}

function listCandidateTiles(zoom, places) {
  if (zoom <= REGION_MAX_ZOOM) {
    const countryBox = projectBox(getBoundingBox(OUTLINE.montenegro), zoom);
    return listTilesInBox(expandBox(countryBox, COUNTRY_MARGIN), zoom);
  }
  if (zoom < OLD_TOWN_ZOOM) {
    return listPlaceTiles(places, zoom);
  }
  return removeDuplicates(
    Object.values(OLD_TOWN_BOXES).flatMap(box =>
      listTilesInBox(projectBox(box, zoom), zoom),
    ),
  );
}

/**
 * Decides which tiles exist and which packs hold each. Returns `{zoom, tiles,
 * finerTiles}` for each zoom, where a tile is `{zoom, x, y, regionIds}` and
 * `finerTiles` are the next level's if `zoom` ends a level of detail.
 */
export function planCoverage({nativeZooms, ringsByRegionId, places}) {
  const listRegionIds = createRegionLookup(ringsByRegionId);
  const zooms = Array.from(
    {length: nativeZooms.at(-1) - MIN_ZOOM + 1},
    (_, index) => MIN_ZOOM + index,
  );
  const allTiles = zooms
    .flatMap(zoom => listCandidateTiles(zoom, places))
    .map(tile => ({...tile, regionIds: listRegionIds(tile)}))
    .filter(tile => tile.regionIds.length > 0);

  function listFinerTiles(zoom) {
    // What covers the first level depends on the installed packs, so no label can avoid its edge.
    if (zoom === COUNTRY_MAX_ZOOM || !nativeZooms.includes(zoom)) {
      return [];
    }
    const nextNativeZoom =
      nativeZooms.find(nativeZoom => nativeZoom > zoom) ?? zoom;
    return allTiles.filter(
      tile => tile.zoom > zoom && tile.zoom <= nextNativeZoom,
    );
  }

  return zooms.map(zoom => ({
    zoom,
    tiles: allTiles.filter(tile => tile.zoom === zoom),
    finerTiles: listFinerTiles(zoom),
  }));
}
