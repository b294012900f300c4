import {rejectOnAbort, rejectOnTimeout} from './abortable';
import {CHUNK_SIZE_BYTES} from './chunkSize';
import {ArtifactGoneError, DownloadError} from './DownloadError';

const IDLE_TIMEOUT_MS = 15 * 1000;
// Long enough for one chunk at 50 kbit/s.
const CHUNK_TIMEOUT_MS = 180 * 1000;
const HTTP_OK = 200;
const HTTP_PARTIAL_CONTENT = 206;
const ARTIFACT_GONE_STATUS_CODES = [404, 416];

const findHeader = (headers, lowerCaseName) =>
  Object.entries(headers ?? {}).find(
    ([name]) => name.toLowerCase() === lowerCaseName,
  )?.[1];

function startRequest(fileSystem, {url, range, chunkPath}) {
  let jobId;
  let contentRange;
  const completion = new Promise((resolve, reject) => {
    const job = fileSystem.downloadFile({
      fromUrl: url,
      toFile: chunkPath,
      headers: {Range: `bytes=${range}`, 'Accept-Encoding': 'identity'},
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      begin({headers}) {
        contentRange = findHeader(headers, 'content-range');
      },
      // On iOS an interrupted transfer calls this and never settles its promise.
      resumable: () => reject(new Error('transfer interrupted')),
    });
    jobId = job.jobId;
    job.promise.then(
      ({statusCode}) => resolve({statusCode, contentRange}),
      reject,
    );
  });
  return {jobId, completion};
}

async function requestRange({fileSystem, files}, request, signal) {
  const {jobId, completion} = startRequest(fileSystem, request);
  try {
    return await rejectOnTimeout(
      rejectOnAbort(completion, signal),
      CHUNK_TIMEOUT_MS,
    );
  } catch (error) {
    fileSystem.stopDownload(jobId);
    // Android keeps writing the file until its next read returns.
    const removeChunk = () => files.tryRemovePath(request.chunkPath);
    completion.then(removeChunk, removeChunk);
    throw new DownloadError(
      `request for range=${request.range} failed: ${error.message}`,
      {code: 'network'},
    );
  }
}

/**
 * Makes one attempt to extend the file at `archivePath`, whose size is
 * `byteOffset`, and resolves to its new size. A response that is not the
 * requested range or the whole artifact, such as a login page, adds nothing.
 */
export async function downloadChunk(
  dependencies,
  {artifact, archivePath, byteOffset, signal},
) {
  const {fileSystem, files, apiClient} = dependencies;
  const {sizeBytes} = artifact;
  const endOffset = Math.min(byteOffset + CHUNK_SIZE_BYTES, sizeBytes);
  const range = `${byteOffset}-${endOffset - 1}`;
  const chunkPath = files.createChunkPath();
  const {statusCode, contentRange} = await requestRange(
    dependencies,
    {url: apiClient.getFileUrl(artifact.url), range, chunkPath},
    signal,
  );

  try {
    const receivedBytes = await files.getFileSize(chunkPath);
    // The `begin` event may arrive too late; the checksum then catches a wrong range.
    const isRequestedRange =
      statusCode === HTTP_PARTIAL_CONTENT &&
      receivedBytes === endOffset - byteOffset &&
      (contentRange?.startsWith(`bytes ${range}/`) ?? true);
    if (isRequestedRange) {
      const chunk = await fileSystem.readFile(chunkPath, 'base64');
      await fileSystem.appendFile(archivePath, chunk, 'base64');
      return endOffset;
    }
    if (statusCode === HTTP_OK && receivedBytes === sizeBytes) {
      await files.removePath(archivePath);
      await fileSystem.moveFile(chunkPath, archivePath);
      return sizeBytes;
    }
    const message = `unexpected response for range=${range}: statusCode=${statusCode}, receivedBytes=${receivedBytes}`;
    throw ARTIFACT_GONE_STATUS_CODES.includes(statusCode)
      ? new ArtifactGoneError(message)
      : new DownloadError(message, {code: 'network'});
  } finally {
    await files.tryRemovePath(chunkPath);
  }
}
