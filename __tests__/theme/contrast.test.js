import {processColor} from 'react-native';
import {darkColors, lightColors, tones} from '../../src/theme/colors';

const MIN_CONTRAST_RATIO = 4.5;
const BODY_COLORS = ['text', 'textSecondary', 'textMuted', 'action'];
const STATUS_COLORS = ['success', 'warning', 'error'];
// The worst cases under a translucent fill.
const BACKDROP_COLORS = {whitePhoto: '#FFFFFF', blackTile: '#000000'};

// Text colours, then the backgrounds from the top layer down.
const COLOR_USES = [
  [[...BODY_COLORS, ...STATUS_COLORS], 'page'],
  [[...BODY_COLORS, ...STATUS_COLORS], 'card'],
  [[...BODY_COLORS, 'warning'], 'noteTint'],
  [BODY_COLORS, 'actionTint'],
  [['textSecondary'], 'track'],
  [['onAction'], 'action'],
  [['onError'], 'error'],
  [['onDark', 'onDarkMuted'], 'headerStart'],
  [['onDark', 'onDarkMuted'], 'headerEnd'],
  [['onDark'], 'translucentLight', 'headerEnd'],
  [['onDark', 'goldFill'], 'snackbar'],
  [['onDark'], 'gallery'],
  [['onMap'], 'mapCredit', 'blackTile'],
  ...Object.values(tones).map(({color, fill}) => [[color], fill, 'whitePhoto']),
];

function parseColor(color) {
  const argbBytes = Buffer.alloc(4);
  argbBytes.writeUInt32BE(processColor(color));
  const [alpha, ...channels] = [...argbBytes].map(byte => byte / 255);
  return {alpha, channels};
}

/** The sRGB channels of `layers`, given from the top down. */
function blendLayers([topLayer, ...lowerLayers]) {
  const {alpha, channels} = parseColor(topLayer);
  if (alpha === 1) {
    return channels;
  }
  return blendLayers(lowerLayers).map(
    (lowerChannel, index) =>
      alpha * channels[index] + (1 - alpha) * lowerChannel,
  );
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(layers) {
  const [red, green, blue] = blendLayers(layers).map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundLayers) {
  const luminances = [[textColor], backgroundLayers].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the ratio matches the reference value of #767676 on white', () => {
  expect(getContrastRatio('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

test('both schemes define the same colours', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all text in the %s scheme has a contrast of 4.5:1', (_, schemeColors) => {
  const colors = {...schemeColors, ...BACKDROP_COLORS};
  const pairs = COLOR_USES.flatMap(([textNames, ...layerNames]) =>
    textNames.map(textName => ({
      textName,
      layerNames,
      ratio: getContrastRatio(
        colors[textName],
        layerNames.map(name => colors[name]),
      ),
    })),
  );
  expect(pairs.filter(({ratio}) => ratio < MIN_CONTRAST_RATIO)).toEqual([]);
});
