import {LABEL_STYLES} from './labelStyles.js';
import {generateLineLayouts} from './lineLabelLayouts.js';
import {expandBox, getTilePath, listTilesInBox} from './mercator.js';
import {generatePointLayouts} from './pointLabelLayouts.js';

// Halos, accents and shields reach this far beyond a layout's boxes.
const OVERHANG = 8;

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

/**
 * Chooses the labels of one zoom for the whole map at once, so that a label is
 * the same on both sides of a tile edge. None overlaps another or reaches a
 * tile that is not in `tiles`.
 *
 * A label is `{kind, text, importance}` with either a `line` or alternative
 * `points`. The label of an area adds `extentAtZoomZero`.
 *
 * @returns {Map<string, object[]>} the layouts `{text, style, x, y, symbol, runs, boxes}` by tile path
 */
export function placeLabels({labels, tiles, zoom}) {
  const layoutsByTilePath = new Map(tiles.map(tile => [getTilePath(tile), []]));
  const listTilePaths = box => listTilesInBox(box, zoom).map(getTilePath);
  const listLayouts = box =>
    listTilePaths(box).flatMap(
      tilePath => layoutsByTilePath.get(tilePath) ?? [],
    );

  function isRepeated([x, y], text, style) {
    const {repeatDistance, spacing = 0} = style;
    const searchBox = expandBox(
      [x, y, x, y],
      Math.max(repeatDistance, spacing),
    );
    return listLayouts(searchBox).some(other => {
      const distance = Math.hypot(other.x - x, other.y - y);
      return (
        (other.text === text && distance < repeatDistance) ||
        (other.style.symbol === style.symbol && distance < spacing)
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
    const tilePaths = [
      ...new Set(
        layout.boxes.flatMap(box => listTilePaths(expandBox(box, OVERHANG))),
      ),
    ];
    const isClipped = tilePaths.some(
      tilePath => !layoutsByTilePath.has(tilePath),
    );
    if (isClipped || isColliding(layout)) {
      return false;
    }
    tilePaths.forEach(tilePath => layoutsByTilePath.get(tilePath).push(layout));
    return true;
  }

  const visibleLabels = labels
    .filter(label => isVisibleAtZoom(label, zoom))
    .sort(comparePriority);
  for (const label of visibleLabels) {
    const style = LABEL_STYLES[label.kind];
    const generateLayouts = label.line
      ? generateLineLayouts
      : generatePointLayouts;
    const isAnchorAllowed = anchor =>
      layoutsByTilePath.has(listTilePaths([...anchor, ...anchor])[0]) &&
      !isRepeated(anchor, label.text, style);
    for (const layout of generateLayouts({
      label,
      style,
      zoom,
      isAnchorAllowed,
    })) {
      const isAdded = tryAddLayout({...layout, text: label.text, style});
      // Only a line repeats its label.
      if (isAdded && !label.line) {
        break;
      }
    }
  }
  return layoutsByTilePath;
}
