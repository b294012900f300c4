import {describeOpeningStatus} from '../../src/localization/describeOpeningStatus';
import {createTestLocale} from '../support/createTestLocale';

const THURSDAY = '2027-07-15';

const describeStatus = (status, language = 'en') =>
  describeOpeningStatus(status, THURSDAY, createTestLocale(language));
const buildLimit = (dayOffset, hour) => ({dayOffset, minuteOfDay: hour * 60});
const buildOpen = (closesAt, minutesUntilClose) => ({
  state: 'open',
  closesAt,
  minutesUntilClose,
});

test('unknown hours have no description', () => {
  expect(describeStatus({state: 'unknown'})).toBeNull();
});

test.each([
  ['24 hours', buildOpen(null, null)],
  ['until 21:00', buildOpen(buildLimit(0, 21), 61)],
  ['until 03:00', buildOpen(buildLimit(1, 3), 300)],
  ['until Sat 22:00', buildOpen(buildLimit(2, 22), 3000)],
])('open %s', (detail, status) => {
  expect(describeStatus(status)).toEqual({
    headline: 'Open',
    detail,
    color: 'success',
  });
});

test('the last hour counts down as a warning', () => {
  expect(describeStatus(buildOpen(buildLimit(0, 21), 60))).toEqual({
    headline: 'Closes in 60 min',
    detail: null,
    color: 'warning',
  });
});

test.each([
  ['until 20:00', buildLimit(0, 20)],
  ['until Fri 08:00', buildLimit(1, 8)],
  [null, null],
])('closed with detail=%s', (detail, opensAt) => {
  expect(describeStatus({state: 'closed', opensAt})).toEqual({
    headline: 'Closed',
    detail,
    color: 'error',
  });
});

test('it is worded in Russian', () => {
  expect(describeStatus(buildOpen(buildLimit(0, 21), 90), 'ru')).toMatchObject({
    headline: 'Открыто',
    detail: 'до 21:00',
  });
});
