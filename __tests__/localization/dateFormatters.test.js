import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/services/time/durations';
import {createTestLocale} from '../support/createTestLocale';

const en = createTestLocale('en');
const ru = createTestLocale('ru');

test.each([
  ['2027-07-20', '2027-07-20', '20 July', '20 июля'],
  ['2027-07-13', '2027-07-14', '13–14 July', '13–14 июля'],
  ['2027-07-28', '2027-08-08', '28 July – 8 August', '28 июля – 8 августа'],
])('%s to %s is "%s" and "%s"', (startDate, endDate, ...expectedTexts) => {
  expect(
    [en, ru].map(locale => locale.formatDayRange(startDate, endDate)),
  ).toEqual(expectedTexts);
});

test('a Russian month heading is in the nominative', () => {
  expect(ru.formatMonthYear('2027-05')).toBe('Май 2027');
});

test.each([
  [20 * 1000, '1 minute ago', '1 минуту назад'],
  [22 * MINUTE_MS, '22 minutes ago', '22 минуты назад'],
  [59 * MINUTE_MS, '59 minutes ago', '59 минут назад'],
  [HOUR_MS, '1 hour ago', '1 час назад'],
  [3 * HOUR_MS, '3 hours ago', '3 часа назад'],
  [11 * HOUR_MS, '11 hours ago', '11 часов назад'],
  [21 * DAY_MS, '21 days ago', '21 день назад'],
])('an age of %d ms is "%s" and "%s"', (ageMs, ...expectedTexts) => {
  expect([en, ru].map(locale => locale.formatAge(ageMs))).toEqual(
    expectedTexts,
  );
});

test.each([
  ['2027-07-14T22:05:00Z', 'Updated at 00:05'],
  ['2027-07-14T21:30:00Z', 'Updated at 23:30 yesterday'],
  ['2027-07-12T07:00:00Z', 'Updated at 09:00 on 12 July'],
])('on 15 July, an update at %s is "%s"', (isoTime, expectedText) => {
  expect(en.formatUpdateTime(Date.parse(isoTime), '2027-07-15')).toBe(
    expectedText,
  );
});

test('a time after midnight wraps to the next day', () => {
  expect([24 * 60, 27 * 60].map(en.formatTime)).toEqual(['00:00', '03:00']);
});

test('a timestamp is dated in Montenegro, not in the phone’s time zone', () => {
  expect(en.formatIsoTimeAsDate('2027-12-31T22:30:00Z')).toBe(
    '31 December 2027',
  );
});
