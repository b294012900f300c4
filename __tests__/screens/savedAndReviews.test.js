import {fireEvent, screen} from '@testing-library/react-native';
import fixtureGuide from '../../dev/standInServer/fixtures/guide.json';
import {DAY_MS, MINUTE_MS} from '../../src/services/time/durations';
import {
  addNote,
  openPlace,
  openTab,
  pressButton,
  pressElement,
  selectOption,
  sendEvent,
  typeText,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';
import {waitUntilIdle} from '../support/app/waitUntilIdle';

const app = setUpApp();

async function renderPlace(name, options) {
  await app.renderApp(options);
  await openPlace(name);
}

/** Ends on the Saved tab, with Mirror Lake as a favourite that has a note. */
async function renderSaved() {
  await renderPlace('Mirror Lake');
  await pressButton('Add to favourites');
  await addNote('Bring a jacket');
  await pressButton('Back');
  await openTab('Saved');
}

describe('notes', () => {
  async function renderNoteEditor(savedText) {
    await renderPlace('Mirror Lake');
    if (savedText) {
      await addNote(savedText);
    }
    await pressButton(savedText ? 'Edit note' : 'Add note');
  }

  test('a note survives a kill right after it is saved', async () => {
    await renderPlace('Mirror Lake');
    await addNote('Bring a jacket');
    await app.restartApp();
    await openPlace('Mirror Lake');
    expect(screen.getByText('Bring a jacket')).toBeVisible();
  });

  test('a blank new note is rejected', async () => {
    await renderPlace('Mirror Lake');
    await addNote(' \n ');
    expect(screen.getByText('Write something to save a note.')).toBeVisible();
  });

  test('1000 characters are saved', async () => {
    await renderPlace('Mirror Lake');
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
    await renderPlace('Mirror Lake');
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
    await renderPlace('Mirror Lake');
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

describe('reviews', () => {
  const FETCHED_REVIEW_TEXT = 'The new terrace has a view of the bay.';

  async function submitReview() {
    await pressButton('Rate this place');
    await selectOption('8 out of 10');
    await selectOption('Moderate');
    await typeText('Review, optional', ' Fresh mussels ');
    await typeText('Initials, optional', 'I.K.');
    await pressButton('Send review');
  }

  test('offline, a venue never opened online has the bundled reviews', async () => {
    await renderPlace('Lantern Tavern', {networkType: 'none'});
    expect(screen.getByText('The grilled fish was excellent.')).toBeVisible();
    expect(screen.getByText(/Needs internet/)).toBeVisible();
    expect(screen.getByLabelText('Refresh reviews')).toBeDisabled();
  });

  test('fetched reviews and their time are shown offline after a restart', async () => {
    await renderPlace('Lantern Tavern');
    await app.restartApp({afterMs: 2 * DAY_MS, networkType: 'none'});
    await openPlace('Lantern Tavern');
    expect(screen.getByText(FETCHED_REVIEW_TEXT)).toBeVisible();
    expect(screen.getByText(/Updated at 12:00 on 15 July/)).toBeVisible();
  });

  test.each([
    ['under', 7 * DAY_MS - MINUTE_MS, 1],
    ['over', 7 * DAY_MS + MINUTE_MS, 2],
  ])(
    'reviews just %s 7 days old, at ageMs=%d, have been requested %d time(s)',
    async (_, afterMs, expectedRequestCount) => {
      await renderPlace('Lantern Tavern');
      await app.restartApp({afterMs});
      await openPlace('Lantern Tavern');
      expect(app.listRequests('reviews')).toHaveLength(expectedRequestCount);
    },
  );

  test('the failure of an earlier Refresh is not shown on a later visit', async () => {
    await renderPlace('Lantern Tavern');
    app.server.setMode('500', 'reviews');
    await pressButton('Refresh reviews');
    await pressButton('Back');
    app.server.setMode('normal');
    await openPlace('Lantern Tavern');
    expect(screen.queryByText('Couldn’t update reviews')).toBeNull();
  });

  test('a review cannot be sent without a score', async () => {
    await renderPlace('Lantern Tavern');
    await pressButton('Rate this place');
    expect(screen.getByRole('button', {name: 'Choose a score'})).toBeDisabled();
  });

  test('a review written offline waits through a restart and is sent on reconnection', async () => {
    await renderPlace('Lantern Tavern', {networkType: 'none'});
    await submitReview();
    await app.restartApp();
    await openPlace('Lantern Tavern');
    expect(screen.getByText('Waiting to be sent')).toBeVisible();

    await app.setNetworkType('wifi');

    expect(screen.getByText('Pending approval')).toBeVisible();
    expect(app.server.submittedReviews).toMatchObject([
      {score: 8, priceLevel: 2, text: 'Fresh mussels', author: 'I.K.'},
    ]);
  });

  test('a review whose responses are lost is stored once, however often it is retried', async () => {
    await renderPlace('Lantern Tavern');
    app.network.interceptRequests(async (request, forwardRequest) => {
      await forwardRequest();
      throw new TypeError('Network request failed');
    });
    await submitReview();
    await app.advanceTime(MINUTE_MS);
    await app.restartApp();

    const submissions = app
      .listRequests('reviews')
      .filter(request => request.method === 'POST');
    expect(submissions.length).toBeGreaterThanOrEqual(3);
    expect(app.server.submittedReviews).toHaveLength(1);
  });

  test.each([
    ['approved', 'Published'],
    ['rejected', 'Not published'],
  ])('Refresh shows that a review was %s', async (status, expectedText) => {
    await renderPlace('Lantern Tavern');
    await submitReview();
    app.server.submittedReviews[0].status = status;
    await pressButton('Refresh reviews');
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a review that could not be stored stays in the form', async () => {
    await renderPlace('Lantern Tavern');
    app.failStorageWrites();
    await submitReview();
    expect(screen.getByText(/Couldn’t save/)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Send review'})).toBeEnabled();
  });

  test('Back asks before a draft review is lost', async () => {
    await renderPlace('Lantern Tavern');
    await pressButton('Rate this place');
    await typeText('Review, optional', 'Draft');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
