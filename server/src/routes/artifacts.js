import {Router} from 'express';
import {HttpError} from '../HttpError.js';
import {listArtifacts} from '../queries/artifacts.js';
import {REGIONS} from '../regions.js';
import {coalesceCalls} from './caching.js';

const FILE_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable, no-transform',
};

function serializeArtifact(artifact) {
  return {
    version: artifact.version,
    formatVersion: artifact.formatVersion,
    sizeBytes: artifact.sizeBytes,
    unpackedSizeBytes: artifact.unpackedSizeBytes,
    sha256: artifact.sha256,
    url: `/files/${artifact.fileName}`,
  };
}

function serializeRegion(region, artifact) {
  const {bbox, outline, minZoom, maxZoom, nativeZooms} = artifact.metadata;
  return {
    id: region.id,
    name: region.name,
    ...serializeArtifact(artifact),
    bbox,
    outline,
    minZoom,
    maxZoom,
    nativeZooms,
  };
}

function serializeManifest(artifacts) {
  const findArtifact = id => artifacts.find(artifact => artifact.id === id);
  const guide = findArtifact('guide');
  return {
    bundle: guide ? serializeArtifact(guide) : null,
    regions: REGIONS.filter(region => findArtifact(region.id)).map(region =>
      serializeRegion(region, findArtifact(region.id)),
    ),
  };
}

export function createArtifactRouter({pool, config}) {
  const router = Router();
  const getManifest = coalesceCalls(async () =>
    serializeManifest(await listArtifacts(pool)),
  );

  router.get('/manifest', async (request, response) => {
    response.json(await getManifest());
  });

  // Needs no database, so downloads continue through an outage.
  router.get('/files/:fileName', (request, response, next) => {
    const {fileName} = request.params;
    const options = {root: config.artifactDirectory, headers: FILE_HEADERS};
    response.sendFile(fileName, options, error => {
      if (error?.status === 404) {
        // The original message contains the absolute path.
        next(new HttpError(404, `No file has fileName=${fileName}`));
      } else if (error && !request.socket.destroyed) {
        next(error);
      }
    });
  });

  return router;
}
