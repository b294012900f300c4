import {summarizeDownloads} from '../../../src/components/downloads/summarizeDownloads';

const buildItem = (state, overrides) => ({
  state,
  activity: null,
  downloadedBytes: 0,
  remote: {sizeBytes: 100},
  installed: null,
  error: null,
  ...overrides,
});

test.each([
  [['downloaded', 'failed', 'downloading'], 'downloading'],
  [['not_downloaded', 'failed'], 'failed'],
  [['update_available', 'not_downloaded'], 'not_downloaded'],
  [['downloaded', 'update_available'], 'update_available'],
  [['downloaded', 'downloaded'], 'downloaded'],
])('%j is shown as %s', (states, expectedState) => {
  const items = states.map(state => buildItem(state));
  expect(summarizeDownloads(items).state).toBe(expectedState);
});

test('progress counts finished items in full', () => {
  expect(
    summarizeDownloads([
      buildItem('downloaded'),
      buildItem('downloading', {downloadedBytes: 50}),
    ]),
  ).toMatchObject({downloadedBytes: 150, remainingBytes: 100, progress: 0.75});
});

test('the activity is that of the running item, not of a queued one', () => {
  const items = ['queued', 'verifying'].map(activity =>
    buildItem('downloading', {activity}),
  );
  expect(summarizeDownloads(items).activity).toBe('verifying');
});

test('an installed item that is no longer published keeps its size', () => {
  const item = buildItem('downloaded', {
    remote: null,
    installed: {sizeBytes: 70},
  });
  expect(summarizeDownloads([item]).sizeBytes).toBe(70);
});

test('with no known size, progress is 0', () => {
  const item = buildItem('not_downloaded', {remote: null});
  expect(summarizeDownloads([item]).progress).toBe(0);
});
