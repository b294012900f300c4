// Scores the app's search on a labelled query set and lists the queries that it gets wrong.
const {readJsonArgument, runScript} = require('./commandLine');
const {installGuide} = require('./installGuide');
const {
  getExpectedRank,
  getHitPercentage,
  readLabelledQueries,
} = require('./labelledQueries');
const {searchQuery} = require('./searchQuery');

runScript(async ([guidePath, setName]) => {
  if (!setName) {
    throw new Error(
      'Usage: node dev/evaluation/scoreSearch.js GUIDE_JSON tuning|heldOut',
    );
  }
  const guide = readJsonArgument(guidePath);
  const guideService = await installGuide(guide);

  const ranks = [];
  for (const entry of readLabelledQueries(setName, guide)) {
    const places = await searchQuery(guideService, entry);
    const rank = getExpectedRank(entry, places);
    ranks.push(rank);
    if (rank > 1) {
      const topNames = places
        .slice(0, 3)
        .map(
          place => `${place.nameEn} (${place.subcategory}, ${place.townId})`,
        );
      console.log(`rank ${rank}\t${entry.query}\t${topNames.join('; ')}`);
    }
  }
  console.log(
    `${ranks.length} queries: ${getHitPercentage(ranks, 1).toFixed(1)}% first, ` +
      `${getHitPercentage(ranks, 5).toFixed(1)}% in the top five`,
  );
});
