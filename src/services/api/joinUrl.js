/** Appends `path`, which starts with a slash, to a base URL that may end with one. */
export function joinUrl(baseUrl, path) {
  return `${baseUrl.replace(/\/+$/, '')}${path}`;
}
