import {Platform} from 'react-native';

const SERIF_FONT_FAMILY = Platform.select({ios: 'Georgia', default: 'serif'});

export const typography = {
  display: {fontSize: 64, lineHeight: 72, fontWeight: '300'},
  pageTitle: {
    fontFamily: SERIF_FONT_FAMILY,
    fontSize: 28,
    lineHeight: 35,
    fontWeight: '700',
  },
  sectionTitle: {
    fontFamily: SERIF_FONT_FAMILY,
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '700',
  },
  figure: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  rowTitle: {fontSize: 16, lineHeight: 21, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 22},
  bodyStrong: {fontSize: 15, lineHeight: 20, fontWeight: '700'},
  control: {fontSize: 14, lineHeight: 19, fontWeight: '500'},
  metadata: {fontSize: 13, lineHeight: 18},
  metadataStrong: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
};

/** Large type grows less under the system's text size, as it does in the platforms' own apps. */
export const maxFontScales = {display: 1.2, pageTitle: 1.3, caption: 1.3};
