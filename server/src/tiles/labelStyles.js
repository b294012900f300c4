import {fileURLToPath} from 'node:url';
import {createCanvas, GlobalFonts} from '@napi-rs/canvas';
import {COLORS} from './palette.js';

/** Registers a Noto Sans face under a family name that no system font has. */
function registerFont(face) {
  const fileUrl = import.meta.resolve(
    `@expo-google-fonts/noto-sans/${face}/NotoSans_${face}.ttf`,
  );
  const family = `Map${face}`;
  GlobalFonts.registerFromPath(fileURLToPath(fileUrl), family);
  return family;
}

const MEDIUM = registerFont('500Medium');
const BOLD = registerFont('600SemiBold');
const ITALIC = registerFont('500Medium_Italic');

// prettier-ignore
const DEFAULTS = {
  directions: [[0, 0], [0, -1], [0, 1], [1, 0], [-1, 0]],
  family: MEDIUM,
  size: 22,
  color: COLORS.text,
  halo: COLORS.land,
  maxZoom: Infinity,
  minExtent: 0,
  maxExtent: Infinity,
  padding: 10,
  repeatDistance: 500,
};
const WATER = {family: ITALIC, color: COLORS.waterText, halo: COLORS.water};
const GREEN = {family: ITALIC, color: COLORS.parkText};
const MUTED = {color: COLORS.mutedText};
const STREET = {halo: COLORS.white, padding: 4};
const SEAT = {
  family: BOLD,
  symbol: 'dot',
  maxSymbolZoom: 10,
  padding: 2,
  isEssential: true,
};

/**
 * Label kinds in descending priority. Lengths are pixels:
 *
 * - `padding`: the free space around the label
 * - `repeatDistance`: the least distance to a label with the same text
 * - `spacing`: the least distance to a label of the same kind
 * - `minExtent`, `maxExtent`: the limits of the square root of the labelled area
 *
 * `directions` lead from the anchor to the text, in descending preference. An
 * `isEssential` label takes a poor position rather than none.
 */
// prettier-ignore
export const LABEL_STYLES = Object.fromEntries(Object.entries({
  capital: {...SEAT, size: 30, minZoom: 7, maxZoom: 14},
  majorTown: {...SEAT, size: 26, minZoom: 7, maxZoom: 14},
  seat: {...SEAT, size: 24, minZoom: 8, maxZoom: 14},
  country: {size: 26, color: COLORS.mutedText, halo: COLORS.abroad, minZoom: 7, maxZoom: 9},
  foreignCity: {...MUTED, halo: COLORS.abroad, symbol: 'dot', minZoom: 8, maxZoom: 9},
  sea: {...WATER, size: 30, minZoom: 7, maxZoom: 9},
  guideTown: {size: 24, symbol: 'dot', maxSymbolZoom: 10, padding: 6, minZoom: 9, maxZoom: 15, isEssential: true},
  town: {size: 24, symbol: 'dot', maxSymbolZoom: 10, minZoom: 10, maxZoom: 15},
  lake: {...WATER, size: 24, minZoom: 9, minExtent: 80},
  bay: {...WATER, size: 24, minZoom: 10, minExtent: 100},
  summit: {...MUTED, symbol: 'peak', minZoom: 10, spacing: 280},
  nationalPark: {...GREEN, size: 24, padding: 4, minZoom: 9, maxZoom: 12},
  airport: {...MUTED, minZoom: 11, maxZoom: 15, minExtent: 40},
  roadNumber: {symbol: 'shield', halo: COLORS.sand, minZoom: 10, maxZoom: 14, repeatDistance: 800},
  smallLake: {...WATER, halo: COLORS.land, directions: [[0, 1], [0, -1]], minZoom: 10, minExtent: 18, maxExtent: 80},
  village: {minZoom: 11, padding: 22},
  island: {...MUTED, family: ITALIC, minZoom: 11, minExtent: 22},
  river: {...WATER, halo: COLORS.land, minZoom: 10, repeatDistance: 900},
  suburb: {...MUTED, size: 24, minZoom: 13, maxZoom: 15, padding: 16},
  station: {color: COLORS.waterText, symbol: 'dot', minZoom: 14, repeatDistance: 100},
  square: {...STREET, ...MUTED, minZoom: 16, minExtent: 24},
  mainStreet: {...STREET, minZoom: 14, repeatDistance: 700},
  street: {...STREET, minZoom: 15},
  lane: {...STREET, minZoom: 16},
  ferry: {...WATER, minZoom: 13},
  beach: {...MUTED, family: ITALIC, minZoom: 14, minExtent: 14},
  park: {...GREEN, minZoom: 14, minExtent: 60},
  peak: {...MUTED, symbol: 'peak', minZoom: 12, spacing: 400},
  hamlet: {...MUTED, minZoom: 13, padding: 70},
  cove: {...WATER, minZoom: 15, padding: 20},
}).map(([kind, overrides], rank) => {
  const style = {...DEFAULTS, ...overrides};
  return [kind, {...style, rank, font: `${style.size}px ${style.family}`}];
}));

const measuringContext = createCanvas(1, 1).getContext('2d');
const textWidthCache = new Map();

export function measureTextWidth(text, {font}) {
  const key = `${font} ${text}`;
  if (!textWidthCache.has(key)) {
    measuringContext.font = font;
    textWidthCache.set(key, measuringContext.measureText(text).width);
  }
  return textWidthCache.get(key);
}
