import {COLORS} from './palette.js';

// A layer draws the shapes of one `kind`. It has a `fill`, or a `stroke` with `widths`:
// pixels by zoom, each valid up to the next key. Its first zoom is `minZoom` or the first
// key of `widths`. A tile is shown at half its pixel size.

/** Kinds that are drawn with less detail, because their edges are vague and cost most bytes. */
export const LAND_COVER_KINDS = ['forest', 'grass', 'rock', 'builtUp'];

// In ascending importance. `plainWidths` apply at the zooms below the first cased one.
// prettier-ignore
const ROADS = [
  {kind: 'footway', widths: {16: 3, 17: 6}},
  {kind: 'steps', widths: {16: 4, 17: 7}},
  {kind: 'service', plainWidths: {15: 2}, widths: {16: 5, 17: 9}},
  {kind: 'pedestrian', widths: {14: 2, 15: 4, 16: 6, 17: 10}},
  {kind: 'residential', plainWidths: {12: 1, 13: 2}, widths: {14: 3.5, 15: 6, 16: 11, 17: 18}},
  {kind: 'unclassified', plainWidths: {11: 1.5, 12: 2, 13: 3}, widths: {14: 4.5, 15: 7, 16: 12, 17: 18}},
  {kind: 'tertiary', plainWidths: {10: 2}, widths: {11: 2.5, 12: 4, 13: 5, 14: 7, 15: 10, 16: 16, 17: 24}},
  {kind: 'secondary', color: COLORS.sand, casing: COLORS.primaryCasing, plainColor: COLORS.primary,
    plainWidths: {8: 1.2, 9: 2, 10: 3}, widths: {11: 3, 12: 4, 13: 6, 14: 8, 15: 12, 16: 18, 17: 26}},
  {kind: 'primary', color: COLORS.primary, casing: COLORS.primaryCasing, plainColor: COLORS.primary,
    plainWidths: {7: 2, 8: 3}, widths: {9: 2.5, 10: 3.5, 11: 4.5, 12: 6, 13: 8, 14: 10, 15: 14, 16: 20, 17: 28}},
  {kind: 'motorway', color: COLORS.motorway, casing: COLORS.trail, plainColor: COLORS.motorway,
    plainWidths: {7: 3, 8: 4, 9: 5, 10: 6}, widths: {11: 5, 12: 6, 13: 7, 14: 9, 15: 12, 16: 18, 17: 26}},
].map(road => ({color: COLORS.white, casing: COLORS.casing, plainColor: COLORS.casing, ...road}));

const CASING_WIDTH = 1.5;
const FIRST_TUNNEL_ZOOM = 12;

function getFirstZoom(widths) {
  return Number(Object.keys(widths)[0]);
}

function listPlainLayers({kind, plainColor, plainWidths, widths}) {
  if (!plainWidths) {
    return [];
  }
  const maxZoom = getFirstZoom(widths) - 1;
  return [kind, `${kind}:tunnel`].map(layerKind => ({
    kind: layerKind,
    stroke: plainColor,
    widths: plainWidths,
    maxZoom,
  }));
}

function getCasingLayer({kind, casing, widths}) {
  return {kind, stroke: casing, widths, extraWidth: 2 * CASING_WIDTH};
}

function getSurfaceLayer({kind, color, widths}) {
  return {kind, stroke: color, widths};
}

/** A tunnel is a pale band between dashed edges; at low zooms it looks like its road. */
function listTunnelLayers(road) {
  const kind = `${road.kind}:tunnel`;
  const casingLayer = {...getCasingLayer(road), kind};
  const surfaceLayer = {...getSurfaceLayer(road), kind};
  return [
    {...casingLayer, maxZoom: FIRST_TUNNEL_ZOOM - 1},
    {...surfaceLayer, maxZoom: FIRST_TUNNEL_ZOOM - 1},
    {...casingLayer, minZoom: FIRST_TUNNEL_ZOOM, extraWidth: 4, dash: [9, 6]},
    {...surfaceLayer, minZoom: FIRST_TUNNEL_ZOOM, stroke: COLORS.land},
  ];
}

// Bottom to top.
// prettier-ignore
const LAYERS = [
  {kind: 'builtUp', fill: COLORS.builtUp, minZoom: 10, maxZoom: 14},
  {kind: 'grass', fill: COLORS.grass, minZoom: 10},
  {kind: 'rock', fill: COLORS.rock, minZoom: 10},
  {kind: 'forest', fill: COLORS.forest},
  {kind: 'park', fill: COLORS.forest, minZoom: 13},
  {kind: 'abroad', fill: COLORS.abroad},
  {kind: 'sand', fill: COLORS.sand, minZoom: 11},
  {kind: 'foreignBorder', stroke: COLORS.casing, widths: {7: 2}},
  {kind: 'stream', stroke: COLORS.water, widths: {14: 2, 15: 3, 16: 4, 17: 6}},
  {kind: 'river', stroke: COLORS.river, widths: {8: 1.2, 10: 2, 12: 3}, maxZoom: 13},
  {kind: 'river', stroke: COLORS.water, widths: {14: 5, 15: 7, 16: 10, 17: 14}},
  {kind: 'water', fill: COLORS.water},
  {kind: 'nationalPark', stroke: COLORS.park, widths: {8: 1.5, 10: 2.5, 12: 3}},
  {kind: 'border', stroke: COLORS.border, widths: {7: 2.5, 9: 3, 12: 4}},
  // Covers the part of the border that runs through territorial waters.
  {kind: 'sea', fill: COLORS.water},
  {kind: 'ferry', stroke: COLORS.waterText, widths: {11: 1.6, 14: 2}, dash: [10, 8]},
  {kind: 'pierArea', fill: COLORS.land, minZoom: 13},
  {kind: 'pier', stroke: COLORS.land, widths: {13: 1.5, 14: 2, 15: 3, 16: 5, 17: 9}},
  {kind: 'apron', fill: COLORS.building, minZoom: 12},
  {kind: 'taxiway', stroke: COLORS.building, widths: {12: 2, 13: 3, 14: 6, 15: 12, 16: 24}},
  {kind: 'runway', stroke: COLORS.casing, widths: {10: 3, 12: 5, 13: 8, 14: 14, 15: 26, 16: 50}},
  {kind: 'square', fill: COLORS.white, minZoom: 15},
  {kind: 'building', fill: COLORS.building, minZoom: 14},
  {kind: 'building', stroke: COLORS.casing, widths: {17: 1.5}},
  {kind: 'wall', stroke: COLORS.casing, widths: {16: 1.5, 17: 2}},
  {kind: 'cityWall', stroke: COLORS.wall, widths: {14: 2, 15: 3, 16: 5, 17: 7}},
  {kind: 'rail:tunnel', stroke: COLORS.casing, widths: {9: 1.5, 12: 2, 14: 3}, dash: [8, 6]},
  {kind: 'rail', stroke: COLORS.rail, widths: {9: 1.5, 11: 2, 13: 4, 15: 6}},
  {kind: 'rail', stroke: COLORS.white, widths: {13: 2, 15: 3}, dash: [14, 14]},
  ...ROADS.flatMap(listTunnelLayers),
  {kind: 'track', stroke: COLORS.casing, widths: {13: 1.4, 14: 2, 16: 4}},
  {kind: 'trail', stroke: COLORS.trail, widths: {12: 1.4, 13: 1.8, 15: 2.4, 17: 3}, dash: [9, 5]},
  ...['footway', 'steps'].map(kind => (
    {kind, stroke: COLORS.wall, widths: {15: 1.8}, dash: [6, 3], maxZoom: 15}
  )),
  ...ROADS.flatMap(listPlainLayers),
  ...ROADS.map(getCasingLayer),
  ...ROADS.map(getSurfaceLayer),
  {kind: 'steps', stroke: COLORS.wall, widths: {16: 4, 17: 7}, dash: [2, 4]},
  {kind: 'cableCar', stroke: COLORS.mutedText, widths: {12: 1.5}},
  {kind: 'cableCar', stroke: COLORS.mutedText, widths: {12: 7}, dash: [3, 24]},
];

/** The layers visible at `zoom`, bottom to top, as `{kind, fill}` or `{kind, stroke, width, dash}`. */
export function listLayers(zoom) {
  return LAYERS.filter(
    ({minZoom = 0, maxZoom = Infinity, widths}) =>
      zoom >= minZoom &&
      zoom <= maxZoom &&
      (!widths || zoom >= getFirstZoom(widths)),
  ).map(({kind, fill, stroke, widths, extraWidth = 0, dash = []}) => {
    if (fill) {
      return {kind, fill};
    }
    const [, width] = Object.entries(widths).findLast(
      ([firstZoom]) => Number(firstZoom) <= zoom,
    );
    return {kind, stroke, width: width + extraWidth, dash};
  });
}
