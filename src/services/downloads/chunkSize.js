// A chunk crosses the native bridge as one base64 string, and is the most that a kill loses.
export const CHUNK_SIZE_BYTES = 1024 * 1024;
