/** The distance in a row's or card's text, in either language. "< 0.1" is 0. */
function parseDistanceKm(text) {
  const [, lessThanSign, number] = text.match(
    /(<\s)?(\d+(?:[.,]\d)?)\s(?:km|км)/,
  );
  return lessThanSign ? 0 : Number(number.replace(',', '.'));
}

module.exports = {parseDistanceKm};
