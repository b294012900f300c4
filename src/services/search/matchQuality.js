/** How well a query word matches a token. The shortfall from EXACT is subtracted from a score. */
export const MATCH_QUALITY = {
  EXACT: 100,
  SYNONYM: 90,
  INFLECTION: 62,
  PREFIX: 55,
  ONE_TYPO: 40,
  TWO_TYPOS: 25,
  UNFINISHED_TYPO: 20,
};

export function isTypoQuality(quality) {
  return quality <= MATCH_QUALITY.ONE_TYPO;
}

export function getPenalty(quality) {
  return MATCH_QUALITY.EXACT - quality;
}
