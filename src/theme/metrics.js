export const GUTTER = 16;
export const CARD_GAP = 8;
export const MIN_TOUCH_SIZE = 44;
const MAX_CONTENT_WIDTH = 760;
export const TAB_BAR_HEIGHT = 64;

export const radii = {
  thumbnail: 12,
  button: 14,
  card: 18,
  sheet: 24,
  round: 999,
};

/** Centres a block and caps its width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};

export const floatingShadow = {boxShadow: '0 4px 16px rgba(13,61,74,0.18)'};
