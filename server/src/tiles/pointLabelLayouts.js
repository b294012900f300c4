import {measureTextWidth} from './labelStyles.js';
import {expandBox, projectPoint} from './mercator.js';

const MAX_LINE_WIDTH_EM = 8;
const LINE_HEIGHT_EM = 1.15;
const SYMBOL_RADIUS = 8;
// Directions from the anchor to the text, in descending preference.
// prettier-ignore
const SYMBOL_DIRECTIONS = [[0, -1], [0, 1], [1, 0], [-1, 0], [1, -1], [-1, 1], [1, 1], [-1, -1]];
// prettier-ignore
const DIRECTIONS_BY_SYMBOL = {dot: SYMBOL_DIRECTIONS, peak: [[0, 1], [0, -1]], shield: [[0, 0]]};

/** Breaks a long `text` into the two lines that are most alike in width. */
function wrapText(text, style) {
  let lines = [text];
  let minWidth = measureTextWidth(text, style);
  if (minWidth <= style.size * MAX_LINE_WIDTH_EM) {
    return lines;
  }
  for (const {index} of text.matchAll(/ /g)) {
    const halves = [text.slice(0, index), text.slice(index + 1)];
    const width = Math.max(
      ...halves.map(half => measureTextWidth(half, style)),
    );
    if (width < minWidth) {
      lines = halves;
      minWidth = width;
    }
  }
  return lines;
}

/** Yields the layouts of a label around those of its `points` where `isAnchorAllowed([x, y])`, in descending preference. */
export function* generatePointLayouts({label, style, zoom, isAnchorAllowed}) {
  const {text, caption, points} = label;
  const lines = [...wrapText(text, style), ...(caption ? [caption] : [])];
  const lineHeight = Math.round(style.size * LINE_HEIGHT_EM);
  const halfHeight = (lines.length * lineHeight) / 2;
  const halfWidth =
    Math.max(...lines.map(line => measureTextWidth(line, style))) / 2;
  const symbol = zoom > style.maxSymbolZoom ? undefined : style.symbol;
  const directions = DIRECTIONS_BY_SYMBOL[symbol] ?? style.directions;
  const anchors = points.map(point =>
    projectPoint(point, zoom).map(Math.round),
  );

  for (const [x, y] of anchors.filter(isAnchorAllowed)) {
    const symbolBoxes = symbol ? [expandBox([x, y, x, y], SYMBOL_RADIUS)] : [];
    for (const [directionX, directionY] of directions) {
      const centerX = x + directionX * (halfWidth + SYMBOL_RADIUS + 2);
      const centerY = y + directionY * (halfHeight + SYMBOL_RADIUS - 2);
      const textBox = [
        centerX - halfWidth,
        centerY - halfHeight,
        centerX + halfWidth,
        centerY + halfHeight,
      ];
      yield {
        x,
        y,
        symbol,
        boxes: [textBox, ...symbolBoxes],
        runs: lines.map((line, lineIndex) => ({
          text: line,
          x: centerX,
          y: Math.round(centerY - halfHeight + (lineIndex + 0.5) * lineHeight),
          angle: 0,
        })),
      };
    }
  }
}
