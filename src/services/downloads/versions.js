export const SUPPORTED_FORMAT_VERSION = 1;

/** Whether the manifest entry `artifact` should replace `installed`, which may be null. */
export function isNewerArtifact(artifact, installed) {
  return (
    installed === null ||
    (artifact.version > installed.version &&
      artifact.sha256 !== installed.sha256)
  );
}
