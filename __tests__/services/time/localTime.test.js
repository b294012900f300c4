import {
  addDays,
  getLocalTime,
  getWeekdayIndex,
} from '../../../src/services/time/localTime';

test.each([
  ['2027-07-14T21:30:00Z', {date: '2027-07-14', minuteOfDay: 23 * 60 + 30}],
  ['2027-07-14T22:00:00Z', {date: '2027-07-15', minuteOfDay: 0}],
  ['2027-01-10T11:00:00Z', {date: '2027-01-10', minuteOfDay: 12 * 60}],
])(
  '%s is read in Podgorica time on a phone in Moscow time',
  (isoTime, expectedTime) => {
    expect(getLocalTime(Date.parse(isoTime))).toEqual(expectedTime);
  },
);

test('addDays crosses a year boundary', () => {
  expect(addDays('2027-12-31', 2)).toBe('2028-01-02');
});

test('getWeekdayIndex counts from Monday', () => {
  expect(['2027-07-12', '2027-07-18'].map(getWeekdayIndex)).toEqual([0, 6]);
});
