import {screen} from '@testing-library/react-native';
import {DAY_MS, MINUTE_MS} from '../../src/services/time/durations';
import {
  openPlace,
  pressButton,
  selectOption,
  typeText,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';

const app = setUpApp();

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
  await app.renderPlace('Lantern Tavern', {networkType: 'none'});
  expect(screen.getByText('The grilled fish was excellent.')).toBeVisible();
  expect(screen.getByText(/Needs internet/)).toBeVisible();
  expect(screen.getByLabelText('Refresh reviews')).toBeDisabled();
});

test('fetched reviews and their time are shown offline after a restart', async () => {
  await app.renderPlace('Lantern Tavern');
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
    await app.renderPlace('Lantern Tavern');
    await app.restartApp({afterMs});
    await openPlace('Lantern Tavern');
    expect(app.listRequests('reviews')).toHaveLength(expectedRequestCount);
  },
);

test('the failure of an earlier Refresh is not shown on a later visit', async () => {
  await app.renderPlace('Lantern Tavern');
  app.server.setMode('500', 'reviews');
  await pressButton('Refresh reviews');
  await pressButton('Back');
  app.server.setMode('normal');
  await openPlace('Lantern Tavern');
  expect(screen.queryByText('Couldn’t update reviews')).toBeNull();
});

test('a review cannot be sent without a score', async () => {
  await app.renderPlace('Lantern Tavern');
  await pressButton('Rate this place');
  expect(screen.getByRole('button', {name: 'Choose a score'})).toBeDisabled();
});

test('a review written offline waits through a restart and is sent on reconnection', async () => {
  await app.renderPlace('Lantern Tavern', {networkType: 'none'});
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
  await app.renderPlace('Lantern Tavern');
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
  await app.renderPlace('Lantern Tavern');
  await submitReview();
  app.server.submittedReviews[0].status = status;
  await pressButton('Refresh reviews');
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a review that could not be stored stays in the form', async () => {
  await app.renderPlace('Lantern Tavern');
  app.failStorageWrites();
  await submitReview();
  expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Send review'})).toBeEnabled();
});

test('Back asks before a draft review is lost', async () => {
  await app.renderPlace('Lantern Tavern');
  await pressButton('Rate this place');
  await typeText('Review, optional', 'Draft');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
