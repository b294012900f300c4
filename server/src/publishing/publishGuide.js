import {InputError} from '../InputError.js';
import {readGuideSnapshot} from '../queries/guideSnapshot.js';
import {getLocalDate} from '../time.js';
import {buildGuide, getPhotoPaths} from './buildGuide.js';
import {createArchive} from './createArchive.js';
import {publishArtifacts} from './publishArtifacts.js';

function listPhotoEntries(photo) {
  const {path, thumbnailPath} = getPhotoPaths(photo);
  return [
    {path, bytes: photo.image, isCompressed: false},
    {path: thumbnailPath, bytes: photo.thumbnail, isCompressed: false},
  ];
}

async function buildGuideArtifact(pool, today) {
  const snapshot = await readGuideSnapshot(pool);
  if (snapshot.places.length === 0) {
    throw new InputError(
      'The database has no places to publish; run import:content or import:osm first',
    );
  }
  const guide = buildGuide(snapshot, today);
  const guideEntry = {
    path: 'guide.json',
    bytes: Buffer.from(JSON.stringify(guide)),
    isCompressed: true,
  };
  return {
    id: 'guide',
    formatVersion: guide.formatVersion,
    ...createArchive([
      guideEntry,
      ...snapshot.photos.flatMap(listPhotoEntries),
    ]),
  };
}

/**
 * Builds guide.zip and returns the result of `publishArtifacts`. `now`, a Date
 * or a timestamp in ms, selects the years over which events are expanded.
 */
export function publishGuide({pool, artifactDirectory, now = Date.now()}) {
  return publishArtifacts({
    pool,
    artifactDirectory,
    buildArtifacts: async () => [
      await buildGuideArtifact(pool, getLocalDate(now)),
    ],
  });
}
