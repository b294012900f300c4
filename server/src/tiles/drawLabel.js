import {expandBox} from './mercator.js';
import {COLORS} from './palette.js';

const HALO_WIDTH = 5;
// From the vertical centre of a line of text down to its baseline.
const BASELINE_OFFSET_EM = 0.35;

const SYMBOL_PAINTERS = {
  dot(context, {x, y, style}) {
    context.arc(x, y, 5, 0, 2 * Math.PI);
    context.fillStyle = COLORS.white;
    context.strokeStyle = style.color;
    context.lineWidth = 2.5;
    context.fill();
    context.stroke();
  },
  peak(context, {x, y}) {
    context.moveTo(x, y - 8);
    context.lineTo(x + 8, y + 6);
    context.lineTo(x - 8, y + 6);
    context.fillStyle = COLORS.trail;
    context.fill();
  },
  shield(context, {boxes: [textBox], style}) {
    const [left, top, right, bottom] = expandBox(textBox, 2).map(Math.round);
    context.roundRect(left - 4, top, right - left + 8, bottom - top, 6);
    context.fillStyle = style.halo;
    context.strokeStyle = COLORS.primaryCasing;
    context.lineWidth = 2;
    context.fill();
    context.stroke();
  },
};

function drawRuns(context, {runs, style}, drawText) {
  for (const {text, x, y, angle} of runs) {
    context.save();
    context.translate(x, y);
    context.rotate(angle);
    drawText(text, 0, Math.round(style.size * BASELINE_OFFSET_EM));
    context.restore();
  }
}

/** Draws a layout from `placeLabels` on the tile whose top left pixel is `[left, top]`. */
export function drawLabel(context, layout, [left, top]) {
  // The canvas computes in single precision, so it must receive tile-relative coordinates.
  const tileLayout = {
    ...layout,
    x: layout.x - left,
    y: layout.y - top,
    runs: layout.runs.map(run => ({...run, x: run.x - left, y: run.y - top})),
    boxes: layout.boxes.map(box =>
      box.map((value, index) => value - (index % 2 === 0 ? left : top)),
    ),
  };
  const {style, symbol} = layout;
  context.setLineDash([]);
  if (symbol) {
    context.beginPath();
    SYMBOL_PAINTERS[symbol](context, tileLayout);
  }
  context.font = style.font;
  context.textAlign = 'center';
  context.strokeStyle = style.halo;
  context.fillStyle = style.color;
  context.lineWidth = HALO_WIDTH;
  drawRuns(context, tileLayout, (...args) => context.strokeText(...args));
  drawRuns(context, tileLayout, (...args) => context.fillText(...args));
}
