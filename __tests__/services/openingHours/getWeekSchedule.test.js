import {getWeekSchedule} from '../../../src/services/openingHours/getWeekSchedule';

const OPEN_DAY = [[480, 960]];
const NO_HOLIDAYS = new Set();

function buildSeason(fields) {
  return {
    start: '01-01',
    end: '12-31',
    days: Array(7).fill(OPEN_DAY),
    ...fields,
  };
}

function listIntervals(...args) {
  return getWeekSchedule(...args).map(day => day.intervals);
}

test('lists seven days from the given date', () => {
  const days = [...Array(6).fill(OPEN_DAY), []];
  const week = getWeekSchedule(
    {seasons: [buildSeason({days})]},
    '2027-07-11',
    NO_HOLIDAYS,
  );
  expect([week.length, week[0], week[6]]).toEqual([
    7,
    {date: '2027-07-11', intervals: []},
    {date: '2027-07-17', intervals: OPEN_DAY},
  ]);
});

test('applies the holiday rule on a state holiday', () => {
  const schedule = {seasons: [buildSeason({holiday: []})]};
  const intervals = listIntervals(
    schedule,
    '2027-07-12',
    new Set(['2027-07-13']),
  );
  expect(intervals.slice(0, 3)).toEqual([OPEN_DAY, [], OPEN_DAY]);
});

test('has unknown hours after the season ends', () => {
  const schedule = {seasons: [buildSeason({end: '09-30'})]};
  expect(
    listIntervals(schedule, '2027-09-30', NO_HOLIDAYS).slice(0, 2),
  ).toEqual([OPEN_DAY, null]);
});

test('does not call a day with only uncertain hours closed', () => {
  const schedule = {
    seasons: [buildSeason({days: Array(7).fill([])})],
    uncertainSeasons: [buildSeason()],
  };
  expect(listIntervals(schedule, '2027-07-05', NO_HOLIDAYS)).toEqual(
    Array(7).fill(null),
  );
});

test('has unknown hours without a schedule', () => {
  expect(listIntervals(null, '2027-07-05', NO_HOLIDAYS)).toEqual(
    Array(7).fill(null),
  );
});
