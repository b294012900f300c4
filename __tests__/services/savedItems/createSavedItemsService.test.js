import {logger} from '../../../src/services/logger';
import {createSavedItemsService} from '../../../src/services/savedItems/createSavedItemsService';
import {HOUR_MS} from '../../../src/services/time/durations';
import {createTestPersistence} from '../../support/createTestPersistence';
import {buildPlace} from '../../support/guideFactories';

const place = buildPlace();
const otherPlace = buildPlace();

async function launchService(entries) {
  const dependencies = createTestPersistence(entries);
  const savedItems = createSavedItemsService(dependencies);
  await savedItems.initialize();
  const getNote = ({id} = place) => savedItems.getState().notes.get(id);
  return {...dependencies, savedItems, getNote};
}

afterEach(() => jest.restoreAllMocks());

test.each(['', ' \n', 'a'.repeat(1001)])(
  'saveNote rejects a text outside 1 to 1000 characters (%#)',
  async text => {
    const {savedItems} = await launchService();
    await expect(savedItems.saveNote(place, text)).rejects.toThrow(RangeError);
  },
);

test('an edit keeps `id` and `createdAt`, and changes `updatedAt`', async () => {
  const {savedItems, clock, getNote} = await launchService();
  await savedItems.saveNote(place, 'First');
  const firstNote = getNote();
  clock.advanceTime(HOUR_MS);
  await savedItems.saveNote(place, 'Second');
  expect(getNote()).toEqual({
    ...firstNote,
    text: 'Second',
    updatedAt: '2027-07-15T11:00:00.000Z',
  });
});

test('removing a favourite keeps its note', async () => {
  const {savedItems, getNote} = await launchService();
  await savedItems.addFavourite(place);
  await savedItems.saveNote(place, 'Text');
  await savedItems.removeFavourite(place.id);
  expect(getNote().text).toBe('Text');
});

test('concurrent writes for two places both reach the state', async () => {
  const {savedItems} = await launchService();
  await Promise.all([place, otherPlace].map(savedItems.addFavourite));
  expect(savedItems.getState().favourites.size).toBe(2);
});

test('restoring a deleted note does not replace one written since', async () => {
  const {savedItems, getNote} = await launchService();
  await savedItems.saveNote(place, 'Deleted');
  const deletedNote = getNote();
  await savedItems.removeNote(place.id);
  await savedItems.saveNote(place, 'Newer');
  await savedItems.restoreNote(deletedNote);
  expect(getNote().text).toBe('Newer');
});

describe('with one truncated note', () => {
  const key = `notes/${place.id}`;

  async function launchWithTruncatedNote() {
    jest.spyOn(logger, 'warn').mockImplementation();
    const {savedItems, storage} = await launchService();
    await savedItems.saveNote(place, 'Truncated');
    await savedItems.saveNote(otherPlace, 'Whole');
    const truncatedText = storage.entries.get(key).slice(0, -20);
    storage.entries.set(key, truncatedText);
    return {...(await launchService(storage.entries)), truncatedText};
  }

  test('the other notes load', async () => {
    const {getNote} = await launchWithTruncatedNote();
    expect(getNote(otherPlace).text).toBe('Whole');
  });

  test('a new note for its place does not destroy it', async () => {
    const {savedItems, storage, truncatedText} =
      await launchWithTruncatedNote();
    await savedItems.saveNote(place, 'New');
    expect([...storage.entries.values()]).toContain(truncatedText);
  });
});
