/** Every colour that the style may use. */
export const COLORS = {
  land: '#F7F3E8',
  abroad: '#E6E4DF',
  water: '#A6DAE3',
  river: '#7DC1D6',
  forest: '#D3E6BF',
  grass: '#E7EED3',
  rock: '#E9E4DB',
  builtUp: '#F0E8DA',
  sand: '#FBE7AE',
  building: '#E0D3C0',
  casing: '#C2B39B',
  white: '#FFFFFF',
  motorway: '#F29B62',
  primary: '#FAC569',
  primaryCasing: '#D99E43',
  trail: '#A2693F',
  wall: '#96836A',
  rail: '#8C8982',
  border: '#A283B0',
  park: '#7FB272',
  text: '#38352F',
  mutedText: '#6B5B47',
  waterText: '#22627D',
  parkText: '#3C6E38',
};

// Antialiasing shades, as [from, to, ...fractions], for edges with a high contrast.
const BLENDS = [
  [COLORS.water, COLORS.land, 0.5],
  [COLORS.trail, COLORS.land, 0.45],
  [COLORS.border, COLORS.land, 0.55],
  [COLORS.park, COLORS.land, 0.45],
  [COLORS.text, COLORS.land, 0.22, 0.68],
  [COLORS.waterText, COLORS.water, 0.4],
];

function parseColor(color) {
  return [...Buffer.from(color.slice(1), 'hex')];
}

function listShades([from, to, ...fractions]) {
  const toChannels = parseColor(to);
  return fractions.map(fraction =>
    parseColor(from).map((channel, index) =>
      Math.round(channel + (toChannels[index] - channel) * fraction),
    ),
  );
}

/** The `[red, green, blue]` entries to which every tile is reduced. */
export const PALETTE = [
  ...Object.values(COLORS).map(parseColor),
  ...BLENDS.flatMap(listShades),
];
