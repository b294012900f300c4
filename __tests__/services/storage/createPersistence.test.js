import * as z from 'zod/mini';
import {logger} from '../../../src/services/logger';
import {createTestPersistence} from '../../support/createTestPersistence';

const TRUNCATED_TEXT = '{"formatVersion":1,"value":"secret no';

beforeEach(() => jest.spyOn(logger, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a value is stored with the format version', async () => {
  const {persistence, storage} = createTestPersistence();
  await persistence.writeValue('key', 'text');
  expect(storage.entries.get('key')).toBe('{"formatVersion":1,"value":"text"}');
});

test('an absent key reads as null', async () => {
  const {persistence} = createTestPersistence();
  expect(await persistence.readValue('key', z.string())).toBeNull();
});

describe.each([
  ['a truncated value', TRUNCATED_TEXT],
  ['a value of the wrong type', '{"formatVersion":1,"value":5}'],
  ['a value of a later format', '{"formatVersion":2,"value":"text"}'],
])('%s', (_, storedText) => {
  test('is left out while the others load', async () => {
    const {persistence} = createTestPersistence(
      new Map([['notes/a', storedText]]),
    );
    await persistence.writeValue('notes/b', 'text');
    expect(await persistence.readValues('notes/', z.string())).toEqual([
      'text',
    ]);
  });

  test.each(['writeValue', 'removeValue'])('survives %s', async methodName => {
    const {persistence, storage} = createTestPersistence(
      new Map([['key', storedText]]),
    );
    await persistence.readValue('key', z.string());
    await persistence[methodName]('key', 'new text');
    const [copyKey] = await persistence.listKeys('unreadable/key/');
    expect(storage.entries.get(copyKey)).toBe(storedText);
  });
});

test('an unreadable value is not overwritten when its copy fails', async () => {
  const {persistence, storage} = createTestPersistence(
    new Map([['key', TRUNCATED_TEXT]]),
  );
  await persistence.readValue('key', z.string());
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(persistence.writeValue('key', 'text')).rejects.toThrow(
    'disk full',
  );
  expect(storage.entries.get('key')).toBe(TRUNCATED_TEXT);
});

test('the log of an unreadable value has none of its text', async () => {
  const {persistence} = createTestPersistence(
    new Map([['key', 'secret note']]),
  );
  await persistence.readValue('key', z.string());
  expect(logger.warn.mock.calls).toEqual([
    ['Unreadable stored value for key=key', 'SyntaxError'],
  ]);
});

test('getSizeBytes counts the UTF-8 bytes under a prefix', async () => {
  const {persistence} = createTestPersistence(
    new Map([
      ['cache/a', 'да'],
      ['notes/a', 'text'],
    ]),
  );
  expect(await persistence.getSizeBytes('cache/')).toBe(4);
});
