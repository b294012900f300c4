import {publishArtifacts} from '../../src/publishing/publishArtifacts.js';

const REGION_METADATA = {
  bbox: [18, 42, 19, 43],
  outline: [[18, 42]],
  minZoom: 7,
  maxZoom: 16,
  nativeZooms: [11, 16],
};

export function buildTestArtifact(id, content) {
  return {
    id,
    formatVersion: 1,
    archive: Buffer.from(content),
    unpackedSizeBytes: 100,
    metadata: id === 'guide' ? {} : REGION_METADATA,
  };
}

/** Publishes one artifact per entry of `contentById`, such as `{guide: 'first'}`. */
export function publishTestArtifacts({pool, directory}, contentById) {
  return publishArtifacts({
    pool,
    artifactDirectory: directory,
    buildArtifacts: async () =>
      Object.entries(contentById).map(([id, content]) =>
        buildTestArtifact(id, content),
      ),
  });
}
