export const DOWNLOAD_ERROR_CODES = [
  'network',
  'storage',
  'checksum',
  'appOutdated',
  'install',
  'missingFiles',
];

/** `code` is one of DOWNLOAD_ERROR_CODES. A 'storage' error may have `missingBytes`. */
export class DownloadError extends Error {
  constructor(message, {code, missingBytes}) {
    super(message);
    this.name = 'DownloadError';
    this.code = code;
    this.missingBytes = missingBytes;
  }
}

/** The server answered 404 or 416: it does not have the file that the manifest described. */
export class ArtifactGoneError extends DownloadError {
  constructor(message) {
    super(message, {code: 'network'});
    this.name = 'ArtifactGoneError';
  }
}
