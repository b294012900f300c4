require('../registerBabel');
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {findNearest} = require('../../src/services/location/geometry');

/**
 * Each line of searchQueries/<name>.tsv is a query, the id of the town where it
 * is typed, and the intended result, which is one of:
 * - place ids separated by spaces, any of which is right;
 * - `pharmacy@budva`: any place of those comma-separated subcategories in that
 *   town, or the nearest to it when it has none;
 * - `pharmacy@nearest`: the nearest place of those subcategories.
 */
function listExpectedIds(label, origin, guide) {
  if (!label.includes('@')) {
    return label.split(' ').filter(id => guide.places.some(p => p.id === id));
  }
  const [subcategories, area] = label.split('@');
  const places = guide.places.filter(place =>
    subcategories.split(',').includes(place.subcategory),
  );
  const townPlaces = places.filter(place => place.townId === area);
  const point = guide.towns.find(town => town.id === area) ?? origin;
  return townPlaces.length > 0 || places.length === 0
    ? townPlaces.map(place => place.id)
    : [findNearest(places, point).id];
}

/** The queries of a set whose intended place is in `guide`, with `expectedIds`. */
function readLabelledQueries(setName, guide) {
  return readFileSync(
    path.join(__dirname, 'searchQueries', `${setName}.tsv`),
    'utf8',
  )
    .split('\n')
    .filter(line => line !== '' && !line.startsWith('#'))
    .flatMap(line => {
      const [query, townId, label] = line.split('\t');
      const origin = guide.towns.find(town => town.id === townId);
      const expectedIds = origin ? listExpectedIds(label, origin, guide) : [];
      return expectedIds.length === 0
        ? []
        : {
            query,
            language: /[а-я]/i.test(query) ? 'ru' : 'en',
            lat: origin.lat,
            lon: origin.lon,
            expectedIds,
            isNameQuery: !label.includes('@'),
          };
    });
}

/** The 1-based rank of the intended place among `places`, or Infinity. */
function getExpectedRank({expectedIds}, places) {
  const index = places.findIndex(place => expectedIds.includes(place.id));
  return index === -1 ? Infinity : index + 1;
}

/** The percentage of `ranks` that are at most `maxRank`. */
function getHitPercentage(ranks, maxRank) {
  return (100 * ranks.filter(rank => rank <= maxRank).length) / ranks.length;
}

module.exports = {getExpectedRank, getHitPercentage, readLabelledQueries};
