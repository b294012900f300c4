import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseConfig} from '../../src/config.js';

const DATABASE_URL = 'postgres://putokaz@127.0.0.1/putokaz';

test('an empty variable counts as unset', () => {
  assert.deepEqual(
    parseConfig({DATABASE_URL, PORT: '', HOST: ' ', ARTIFACT_DIRECTORY: ''}),
    parseConfig({DATABASE_URL}),
  );
});

test('the defaults listen on loopback and trust no proxy', () => {
  const {host, trustedProxyCount} = parseConfig({DATABASE_URL});
  assert.deepEqual([host, trustedProxyCount], ['127.0.0.1', 0]);
});

test('one error names every invalid variable', () => {
  assert.throws(
    () => parseConfig({PORT: '70000', TRUSTED_PROXY_COUNT: 'true'}),
    /DATABASE_URL.*\n.*PORT.*\n.*TRUSTED_PROXY_COUNT/,
  );
});
