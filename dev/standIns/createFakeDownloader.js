import {concatenateBytes} from './createFakeDisk';

/**
 * `downloadFile` and `stopDownload` of react-native-fs, with the worse
 * behaviour of each platform. When a response body is interrupted, the bytes
 * received stay in `toFile` (Android), `resumable` is called and the promise
 * never settles (iOS). There are no progress events (iOS, status 206).
 */
export function createFakeDownloader({disk, fetch, isOnline}) {
  const abortControllers = new Map();
  let lastJobId = 0;

  function requireNetwork() {
    if (!isOnline()) {
      throw new Error('Network is unreachable');
    }
  }

  async function readBody(response) {
    const reader = response.body.getReader();
    const parts = [];
    try {
      let result = await reader.read();
      while (!result.done) {
        requireNetwork();
        parts.push(result.value);
        result = await reader.read();
      }
      return {bytes: concatenateBytes(parts), isComplete: true};
    } catch {
      return {bytes: concatenateBytes(parts), isComplete: false};
    }
  }

  async function runJob(jobId, {fromUrl, toFile, headers, begin, resumable}) {
    requireNetwork();
    const {signal} = abortControllers.get(jobId);
    const response = await fetch(fromUrl, {headers, signal, cache: 'no-store'});
    const statusCode = response.status;
    if (!response.ok) {
      await response.body?.cancel();
      return {jobId, statusCode, bytesWritten: 0};
    }
    begin?.({jobId, statusCode, headers: Object.fromEntries(response.headers)});
    const {bytes, isComplete} = await readBody(response);
    disk.writeFile(toFile, bytes);
    if (!isComplete) {
      resumable?.({jobId});
      return new Promise(() => {});
    }
    return {jobId, statusCode, bytesWritten: bytes.length};
  }

  return {
    downloadFile(options) {
      lastJobId += 1;
      const jobId = lastJobId;
      abortControllers.set(jobId, new AbortController());
      const promise = runJob(jobId, options).finally(() =>
        abortControllers.delete(jobId),
      );
      return {jobId, promise};
    },

    stopDownload(jobId) {
      abortControllers.get(jobId)?.abort();
    },
  };
}
