import {LABEL_STYLES} from './labelStyles.js';
import {generateLineLayouts} from './lineLabelLayouts.js';
import {
  expandBox,
  getTilePath,
  listTilesInBox,
  projectPoint,
} from './mercator.js';
import {generatePointLayouts} from './pointLabelLayouts.js';

// Halos, accents and shields reach this far beyond a layout's boxes.
const OVERHANG = 6;
const ANCHOR_CLEARANCE = 10;

function isOverlapping(first, second) {
  return (
    first[0] < second[2] &&
    second[0] < first[2] &&
    first[1] < second[3] &&
    second[1] < first[3]
  );
}

function isVisibleAtZoom({kind, extentAtZoomZero = 0}, zoom) {
  const {minZoom, maxZoom, minExtent, maxExtent} = LABEL_STYLES[kind];
  const extent = extentAtZoomZero * 2 ** zoom;
  return (
    zoom >= minZoom &&
    zoom <= maxZoom &&
    extent >= minExtent &&
    extent < maxExtent
  );
}

function comparePriority(first, second) {
  return (
    LABEL_STYLES[first.kind].rank - LABEL_STYLES[second.kind].rank ||
    (second.importance ?? 0) - (first.importance ?? 0)
  );
}

function listTilePaths(box, zoom) {
  return listTilesInBox(box, zoom).map(getTilePath);
}

/** The tiles at `tileZoom` on which any part of a layout at `zoom` is drawn. */
function listLayoutTilePaths({boxes}, zoom, tileZoom = zoom) {
  const scale = 2 ** (tileZoom - zoom);
  const tilePaths = boxes.flatMap(box =>
    listTilePaths(
      expandBox(box, OVERHANG).map(value => value * scale),
      tileZoom,
    ),
  );
  return [...new Set(tilePaths)];
}

/** Returns a predicate for the layouts that finer tiles would cover in part when `zoom` is enlarged. */
function createTruncationTest(finerTiles, zoom) {
  const finerTilePaths = new Set(finerTiles.map(getTilePath));
  const finerZooms = [...new Set(finerTiles.map(tile => tile.zoom))];
  return layout =>
    finerZooms.some(finerZoom => {
      const coverage = listLayoutTilePaths(layout, zoom, finerZoom).map(
        tilePath => finerTilePaths.has(tilePath),
      );
      return coverage.includes(true) && coverage.includes(false);
    });
}

/** Returns a predicate for the layouts that hide the position of another essential label. */
function createOcclusionTest(labels, zoom) {
  const anchors = labels
    .filter(({kind}) => LABEL_STYLES[kind].isEssential)
    .map(({text, points}) => {
      const [x, y] = projectPoint(points[0], zoom);
      return {text, box: expandBox([x, y, x, y], ANCHOR_CLEARANCE)};
    });
  return ({text, boxes: [textBox]}) =>
    anchors.some(
      anchor => anchor.text !== text && isOverlapping(anchor.box, textBox),
    );
}

function createLayoutIndex(tiles, zoom) {
  const layoutsByTilePath = new Map(tiles.map(tile => [getTilePath(tile), []]));
  const listLayouts = box =>
    listTilePaths(box, zoom).flatMap(
      tilePath => layoutsByTilePath.get(tilePath) ?? [],
    );

  /** True on an existing tile, and far enough from the labels that this one would repeat. */
  function isAnchorAllowed(
    [x, y],
    text,
    {repeatDistance, spacing = 0, symbol},
  ) {
    const anchorBox = [x, y, x, y];
    if (!layoutsByTilePath.has(listTilePaths(anchorBox, zoom)[0])) {
      return false;
    }
    return !listLayouts(
      expandBox(anchorBox, Math.max(repeatDistance, spacing)),
    ).some(other => {
      const distance = Math.hypot(other.x - x, other.y - y);
      return (
        (other.text === text && distance < repeatDistance) ||
        (other.style.symbol === symbol && distance < spacing)
      );
    });
  }

  function isColliding({boxes, style}) {
    return boxes
      .map(box => expandBox(box, style.padding))
      .some(box =>
        listLayouts(box).some(other =>
          other.boxes.some(otherBox => isOverlapping(box, otherBox)),
        ),
      );
  }

  function tryAddLayout(layout) {
    const tilePaths = listLayoutTilePaths(layout, zoom);
    const isClipped = tilePaths.some(
      tilePath => !layoutsByTilePath.has(tilePath),
    );
    if (isClipped || isColliding(layout)) {
      return false;
    }
    tilePaths.forEach(tilePath => layoutsByTilePath.get(tilePath).push(layout));
    return true;
  }

  return {layoutsByTilePath, isAnchorAllowed, tryAddLayout};
}

/**
 * Chooses the labels of one zoom for the whole map at once, so that a label is
 * the same on both sides of a tile edge. None overlaps another or reaches a
 * tile that is not in `tiles`. `finerTiles` are those that the app shows on top
 * of `tiles` when it enlarges them.
 *
 * A label is `{kind, text, importance}` with either a `line` or alternative
 * `points`. The label of an area adds `extentAtZoomZero`.
 *
 * @returns {Map<string, object[]>} the layouts `{text, style, x, y, symbol, runs, boxes}` by tile path
 */
export function placeLabels({labels, zoom, tiles, finerTiles = []}) {
  const visibleLabels = labels
    .filter(label => isVisibleAtZoom(label, zoom))
    .sort(comparePriority);
  const layoutIndex = createLayoutIndex(tiles, zoom);
  const isTruncated = createTruncationTest(finerTiles, zoom);
  const isOccluding = createOcclusionTest(visibleLabels, zoom);

  function* generateLayouts(label) {
    const {text} = label;
    const style = LABEL_STYLES[label.kind];
    const isAnchorAllowed = anchor =>
      layoutIndex.isAnchorAllowed(anchor, text, style);
    const generate = label.line ? generateLineLayouts : generatePointLayouts;
    const poorLayouts = [];
    for (const geometry of generate({label, style, zoom, isAnchorAllowed})) {
      const layout = {...geometry, text, style};
      if (!isTruncated(layout) && !(style.isEssential && isOccluding(layout))) {
        yield layout;
      } else if (style.isEssential) {
        poorLayouts.push(layout);
      }
    }
    yield* poorLayouts;
  }

  for (const label of visibleLabels) {
    for (const layout of generateLayouts(label)) {
      // Only a line repeats its label.
      if (layoutIndex.tryAddLayout(layout) && !label.line) {
        break;
      }
    }
  }
  return layoutIndex.layoutsByTilePath;
}
