/** Runs one `{query, language, lat, lon}` as Explore does, and resolves to the ranked places. */
async function searchQuery(guideService, {query, language, lat, lon}) {
  const matches = await guideService.searchPlaces(query);
  if (matches === null) {
    return [];
  }
  return guideService.listPlaces({
    matches,
    sort: 'relevance',
    origin: Number.isFinite(lat) && Number.isFinite(lon) ? {lat, lon} : null,
    language: language === 'ru' ? 'ru' : 'en',
  }).places;
}

module.exports = {searchQuery};
