const {existsSync} = require('node:fs');
const path = require('node:path');
const {SetupError} = require('./SetupError');

const EXTRACT_FILE_NAME = 'montenegro-latest.osm.pbf';
const EXTRACT_URL = `https://download.geofabrik.de/europe/${EXTRACT_FILE_NAME}`;

/** Returns `{extractPath, photoDirectory}` for a GUIDE_DATA_DIRECTORY, or null for none. Photos are optional. */
function resolveGuideData(directory) {
  if (!directory) {
    return null;
  }
  const extractPath = path.resolve(directory, EXTRACT_FILE_NAME);
  if (!existsSync(extractPath)) {
    throw new SetupError(
      `${extractPath} does not exist. Download it from ${EXTRACT_URL}, or unset GUIDE_DATA_DIRECTORY to use sample data.`,
    );
  }
  const photoDirectory = path.resolve(directory, 'photos');
  return {
    extractPath,
    photoDirectory: existsSync(photoDirectory) ? photoDirectory : null,
  };
}

module.exports = {EXTRACT_URL, resolveGuideData};
