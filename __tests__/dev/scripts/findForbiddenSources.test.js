import path from 'node:path';
import {findForbiddenSources} from '../../../dev/scripts/findForbiddenSources';
import {PROJECT_DIRECTORY} from '../../../dev/scripts/paths';

test.each([
  'dev/standIns/createFakeClock.js',
  'server/src/config.js',
  'node_modules/react-native-web/dist/index.js',
])('a release bundle must not contain %s', relativePath => {
  const source = path.join(PROJECT_DIRECTORY, relativePath);

  expect(findForbiddenSources([source])).toEqual([source]);
});

test.each([
  'src/services/logger.js',
  'node_modules/react-native/src/private/dev/index.js',
  'node_modules/react-native-webview/index.js',
])('a release bundle may contain %s', relativePath => {
  const source = path.join(PROJECT_DIRECTORY, relativePath);

  expect(findForbiddenSources([source])).toEqual([]);
});
