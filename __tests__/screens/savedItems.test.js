import {fireEvent, screen} from '@testing-library/react-native';
import fixtureGuide from '../../dev/standInServer/fixtures/guide.json';
import {DAY_MS} from '../../src/services/time/durations';
import {
  addNote,
  openPlace,
  openTab,
  pressButton,
  pressElement,
  sendEvent,
  typeText,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';
import {waitUntilIdle} from '../support/app/waitUntilIdle';

const app = setUpApp();

/** Ends on the Saved tab, with Mirror Lake as a favourite that has a note. */
async function renderSaved() {
  await app.renderPlace('Mirror Lake');
  await pressButton('Add to favourites');
  await addNote('Bring a jacket');
  await pressButton('Back');
  await openTab('Saved');
}

describe('notes', () => {
  async function renderNoteEditor(savedText) {
    await app.renderPlace('Mirror Lake');
    if (savedText) {
      await addNote(savedText);
    }
    await pressButton(savedText ? 'Edit note' : 'Add note');
  }

  test('a note survives a kill right after it is saved', async () => {
    await app.renderPlace('Mirror Lake');
    await addNote('Bring a jacket');
    await app.restartApp();
    await openPlace('Mirror Lake');
    expect(screen.getByText('Bring a jacket')).toBeVisible();
  });

  test('a blank new note is rejected', async () => {
    await app.renderPlace('Mirror Lake');
    await addNote(' \n ');
    expect(screen.getByText('Write something to save a note.')).toBeVisible();
  });

  test('1000 characters are saved', async () => {
    await app.renderPlace('Mirror Lake');
    await addNote('я'.repeat(1000));
    expect(screen.getByText('я'.repeat(1000))).toBeVisible();
  });

  test('1001 characters are refused and not cut', async () => {
    await renderNoteEditor();
    await typeText('Note', 'я'.repeat(1001));
    expect(screen.getByText('At most 1000 characters.')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('я'.repeat(1001));
  });

  test('saving blank text deletes the note only after confirmation', async () => {
    await renderNoteEditor('Bring a jacket');
    await typeText('Note', '');
    await pressButton('Save');
    await pressButton('Cancel');
    expect(app.services.savedItems.getState().notes.size).toBe(1);
    await pressButton('Save');
    await pressButton('Delete');
    expect(screen.getByRole('button', {name: 'Add note'})).toBeVisible();
  });

  test('a failed write is reported and the text stays in the editor', async () => {
    await app.renderPlace('Mirror Lake');
    app.failStorageWrites();
    await addNote('Bring a jacket');
    expect(screen.getByText(/Couldn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bring a jacket');
  });

  test('Back asks first, and "Keep editing" keeps the text', async () => {
    await renderNoteEditor();
    await typeText('Note', 'Draft');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
  });

  test('a double tap on Save closes only the editor', async () => {
    await renderNoteEditor();
    await typeText('Note', 'Bring a jacket');
    const saveButton = screen.getByRole('button', {name: 'Save'});
    await waitUntilIdle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(screen.getByRole('button', {name: 'Edit note'})).toBeVisible();
  });

  test('Discard leaves the saved note unchanged', async () => {
    await renderNoteEditor('Bring a jacket');
    await typeText('Note', 'Draft');
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByText('Bring a jacket')).toBeVisible();
  });
});

describe('Saved', () => {
  test('the empty state says how to save a place', async () => {
    await app.renderApp();
    await openTab('Saved');
    expect(
      screen.getByText('Tap the heart on any place to save it.'),
    ).toBeVisible();
  });

  test('a favourite that could not be stored is reported and not shown as saved', async () => {
    await app.renderPlace('Mirror Lake');
    app.failStorageWrites();
    await pressButton('Add to favourites');
    expect(screen.getByText(/Couldn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Add to favourites')).toBeVisible();
  });

  test('Undo restores the text and dates of a note that was swiped away', async () => {
    await renderSaved();
    const expectedNotes = app.services.savedItems.getState().notes;
    await app.advanceTime(DAY_MS);
    await sendEvent(screen.getByTestId('note-row'), 'swipeableOpen');
    expect(screen.queryByTestId('note-row')).toBeNull();

    await pressButton('Undo');
    await app.restartApp();

    expect(app.services.savedItems.getState().notes).toEqual(expectedNotes);
  });

  test('a deletion that fails is reported and keeps the row', async () => {
    await renderSaved();
    app.failStorageWrites();
    await pressButton('Delete note: Mirror Lake');
    expect(screen.getByText(/Couldn’t save/)).toBeVisible();
    expect(screen.getByText('Bring a jacket')).toBeVisible();
  });

  test('items of a place that an update removes stay, as "Place no longer listed"', async () => {
    await renderSaved();
    app.server.publishGuide({
      ...fixtureGuide,
      places: fixtureGuide.places.filter(
        place => place.nameEn !== 'Mirror Lake',
      ),
    });
    await waitUntilIdle(app.services.downloads.refreshManifest);
    await waitUntilIdle(() => app.services.downloads.startDownload('guide'));
    for (const testId of ['favourite-row', 'note-row']) {
      expect(screen.getByTestId(testId)).toHaveTextContent(
        /Mirror Lake.*Place no longer listed/,
      );
    }
  });

  test('deleting the guide does not mark saved places as unlisted', async () => {
    await renderSaved();
    await waitUntilIdle(() => app.services.downloads.deleteItem('guide'));
    expect(screen.getAllByText('Mirror Lake')).toHaveLength(2);
    expect(screen.queryByText('Place no longer listed')).toBeNull();
  });

  test('a favourite opens its place', async () => {
    await renderSaved();
    await pressElement(screen.getAllByText('Mirror Lake')[0]);
    expect(screen.getByText('Ogledalno jezero')).toBeVisible();
  });
});
