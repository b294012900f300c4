import {measureTextWidth} from './labelStyles.js';
import {expandBox, projectPath} from './mercator.js';
import {listVertices, simplifyPath} from './paths.js';

const SMOOTHING_TOLERANCE = 4;
const CANDIDATE_STEP = 24;
const END_MARGIN = 6;
// In radians: between adjacent glyphs, and between a glyph and the label's overall direction.
const MAX_GLYPH_TURN = 0.26;
const MAX_DEVIATION = 0.6;
// The pixels by which a bend may push a glyph towards the previous one.
const MAX_GLYPH_SQUEEZE = 1;

/** Returns the length of `path` and a function from a distance along it to `[x, y]`. */
function measurePath(path) {
  const vertices = listVertices(path);
  const distances = [0];
  for (let index = 1; index < vertices.length; index += 1) {
    const [startX, startY] = vertices[index - 1];
    const [endX, endY] = vertices[index];
    distances.push(distances.at(-1) + Math.hypot(endX - startX, endY - startY));
  }

  function getPosition(distance) {
    const nextIndex = distances.findIndex(value => value > distance);
    if (nextIndex <= 0) {
      return vertices.at(nextIndex);
    }
    const fraction =
      (distance - distances[nextIndex - 1]) /
      (distances[nextIndex] - distances[nextIndex - 1]);
    return vertices[nextIndex - 1].map(
      (value, axis) => value + (vertices[nextIndex][axis] - value) * fraction,
    );
  }
  return {length: distances.at(-1), getPosition};
}

function getAngle([startX, startY], [endX, endY]) {
  return Math.atan2(endY - startY, endX - startX);
}

function getAngleDifference(first, second) {
  return Math.acos(Math.cos(first - second));
}

/** Each glyph with the offset of its centre from the centre of `text`, kerning included. */
function measureGlyphs(text, style) {
  const halfWidth = measureTextWidth(text, style) / 2;
  return [...text].map((glyph, index, glyphs) => ({
    glyph,
    offset:
      measureTextWidth(glyphs.slice(0, index + 1).join(''), style) -
      measureTextWidth(glyph, style) / 2 -
      halfWidth,
  }));
}

function isSmoothStep(previousRun, run) {
  const distance = Math.hypot(run.x - previousRun.x, run.y - previousRun.y);
  return (
    getAngleDifference(run.angle, previousRun.angle) <= MAX_GLYPH_TURN &&
    run.offset - previousRun.offset - distance <= MAX_GLYPH_SQUEEZE
  );
}

/** The runs of a label centred at `distance`, or null where the path bends too much. */
function layOutGlyphs({glyphs, getPosition, distance, size}) {
  const start = getPosition(distance + glyphs[0].offset);
  const end = getPosition(distance + glyphs.at(-1).offset);
  // Text reads from left to right, whichever way the path runs.
  const direction = end[0] >= start[0] ? 1 : -1;
  const overallAngle =
    direction > 0 ? getAngle(start, end) : getAngle(end, start);

  const runs = [];
  for (const {glyph, offset} of glyphs) {
    const glyphDistance = distance + direction * offset;
    const before = getPosition(glyphDistance - direction * size);
    const after = getPosition(glyphDistance + direction * size);
    const angle = getAngle(before, after);
    // The weighted mean rounds the path's corners.
    const [x, y] = getPosition(glyphDistance).map(
      (value, axis) => (2 * value + before[axis] + after[axis]) / 4,
    );
    const run = {text: glyph, x, y, angle, offset};
    if (
      getAngleDifference(angle, overallAngle) > MAX_DEVIATION ||
      (runs.length > 0 && !isSmoothStep(runs.at(-1), run))
    ) {
      return null;
    }
    runs.push(run);
  }
  return runs;
}

/** Yields the layouts of a label along its `line`, from the middle outwards, wherever `isAnchorAllowed([x, y])`. */
export function* generateLineLayouts({label, style, zoom, isAnchorAllowed}) {
  const {length, getPosition} = measurePath(
    simplifyPath(projectPath(label.line, zoom), SMOOTHING_TOLERANCE),
  );
  const maxShift =
    (length - measureTextWidth(label.text, style)) / 2 - END_MARGIN;
  const glyphs = measureGlyphs(label.text, style);

  for (let shift = 0; shift <= maxShift; shift += CANDIDATE_STEP) {
    for (const distance of new Set([length / 2 + shift, length / 2 - shift])) {
      const [x, y] = getPosition(distance);
      const runs =
        isAnchorAllowed([x, y]) &&
        layOutGlyphs({glyphs, getPosition, distance, size: style.size});
      if (runs) {
        const boxes = runs.map(run =>
          expandBox([run.x, run.y, run.x, run.y], style.size / 2),
        );
        yield {x, y, runs, boxes};
      }
    }
  }
}
