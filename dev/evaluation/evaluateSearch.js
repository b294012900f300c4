// Runs the app's search on an array of {query, language, lat, lon} and prints the top five of each.
const {readJsonArgument, runScript} = require('./commandLine');
const {installGuide} = require('./installGuide');
const {searchQuery} = require('./searchQuery');

const RESULT_COUNT = 5;

function toResult({id, nameEn, category, subcategory, lat, lon}) {
  return {id, nameEn, category, subcategory, lat, lon};
}

runScript(async ([guidePath, queriesPath]) => {
  if (!queriesPath) {
    throw new Error(
      'Usage: npm run --silent eval:search -- GUIDE_JSON QUERIES_JSON',
    );
  }
  const queries = readJsonArgument(queriesPath);
  if (
    !Array.isArray(queries) ||
    queries.some(entry => typeof entry?.query !== 'string')
  ) {
    throw new Error(
      `${queriesPath} must be an array of {query, language, lat, lon}`,
    );
  }
  const guideService = await installGuide(readJsonArgument(guidePath));

  const output = [];
  for (const entry of queries) {
    const startMs = performance.now();
    const places = await searchQuery(guideService, entry);
    output.push({
      query: entry.query,
      elapsedMs: Number((performance.now() - startMs).toFixed(2)),
      results: places.slice(0, RESULT_COUNT).map(toResult),
    });
  }
  console.log(JSON.stringify(output, null, 2));
});
