// Imports and publishes GUIDE_DATA_DIRECTORY into a scratch schema, then removes it. .ci/run calls it.
const {
  loadGuideData,
  publishStreetMaps,
} = require('../../dev/scripts/loadGuideData');
const {createDataContext} = require('./createDataContext');

async function publishFullCountry(guideDataDirectory) {
  if (!guideDataDirectory) {
    throw new Error('GUIDE_DATA_DIRECTORY is not set');
  }
  const context = await createDataContext({
    guideDataDirectory,
    log: console.log,
  });
  try {
    await loadGuideData(context);
    await publishStreetMaps(context);
  } finally {
    await context.dispose();
  }
}

publishFullCountry(process.env.GUIDE_DATA_DIRECTORY).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
