/** Not percent-encoded: a tile template must keep its `{z}/{x}/{y}`, and the app's paths need no escaping. */
export function getFileUri(filePath) {
  return `file://${filePath}`;
}

/** Reads through `fetch`, because react-native-fs decodes UTF-8 in JavaScript and would block. */
export async function readJsonFile(filePath) {
  const response = await fetch(getFileUri(filePath));
  return response.json();
}
