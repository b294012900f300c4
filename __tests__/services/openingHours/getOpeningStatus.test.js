import {getOpeningStatus} from '../../../src/services/openingHours/getOpeningStatus';
import {getLocalTime} from '../../../src/services/time/localTime';
import {compileOnServer} from '../../support/compileOnServer';

const HOLIDAY_DATES = new Set(['2027-07-13', '2027-07-14']);

// Hours, a time in Montenegro and the expected status. 2027-07-05 is a Monday, and `+1` is tomorrow.
// prettier-ignore
const CASES_BY_TOPIC = {
  'weekly hours': [
    ['Mo-Sa 08:00-21:00', '2027-07-05 08:00', 'open until 21:00'],
    ['Mo-Sa 08:00-21:00', '2027-07-05 21:00', 'closed until 08:00 +1'],
    ['Mo-Sa 08:00-21:00', '2027-07-10 22:00', 'closed until 08:00 +2'],
    ['Mo 08:00-12:00', '2027-07-05 13:00', 'closed until 08:00 +7'],
    ['24/7', '2027-07-05 03:00', 'open'],
    ['Mo-Fr 00:00-24:00', '2027-07-05 03:00', 'open until 00:00 +5'],
  ],
  'lunch breaks': [
    ['09:00-13:00,17:00-21:00', '2027-07-05 12:00', 'open until 13:00'],
    ['09:00-13:00,17:00-21:00', '2027-07-05 14:00', 'closed until 17:00'],
    ['Mo-Fr 08:00-16:00; 12:00-13:00 off', '2027-07-05 12:30', 'closed until 13:00'],
    ['Mo 08:00-12:00; Mo 14:00-18:00', '2027-07-05 09:00', 'unknown'],
  ],
  'overnight hours': [
    ['Fr,Sa 20:00-03:00', '2027-07-11 01:30', 'open until 03:00'],
    ['Fr,Sa 20:00-03:00', '2027-07-09 01:30', 'closed until 20:00'],
    ['Fr,Sa 20:00-03:00', '2027-07-09 23:00', 'open until 03:00 +1'],
    ['Mo-Th 08:00-01:00; Fr-Su 08:00-02:00', '2027-07-09 00:30', 'open until 01:00'],
    ['Mo-Sa 08:00-02:00; Su off', '2027-07-11 01:00', 'open until 02:00'],
    ['May-Sep 20:00-02:00', '2027-10-01 01:00', 'open until 02:00'],
  ],
  seasons: [
    ['08:00-16:00; May-Sep 08:00-20:00', '2027-09-12 18:00', 'open until 20:00'],
    ['08:00-16:00; May-Sep 08:00-20:00', '2027-10-12 18:00', 'closed until 08:00 +1'],
    ['Nov-Mar off', '2027-07-20 03:00', 'unknown'],
    ['Nov-Mar off', '2027-01-10 12:00', 'closed'],
    ['Nov-Mar off', '2028-02-29 12:00', 'closed'],
    ['Nov-Mar off; Mo-Fr 08:00-16:00', '2027-01-11 12:00', 'closed'],
    ['May-Sep', '2027-07-05 03:00', 'unknown'],
    ['May-Sep', '2027-01-10 12:00', 'closed'],
    ['Su[1] 10:00-12:00', '2027-07-04 11:00', 'open until 12:00'],
    ['Su[1] 10:00-12:00', '2027-07-11 11:00', 'closed'],
  ],
  'state holidays': [
    ['Mo-Sa 07:00-22:00; Su,PH off', '2027-07-13 10:00', 'closed until 07:00 +2'],
    ['PH off; Mo-Sa 07:00-22:00', '2027-07-13 10:00', 'closed until 07:00 +2'],
    ['Mo-Sa 07:00-22:00', '2027-07-13 10:00', 'open until 22:00'],
    ['Mo-Fr 08:00-18:00; PH 09:00-12:00', '2027-07-13 10:00', 'open until 12:00'],
    ['Mo-Sa 07:00-22:00; PH unknown', '2027-07-13 10:00', 'unknown'],
    ['PH off', '2027-07-05 10:00', 'unknown'],
  ],
  'open ends': [
    ['08:00-22:00+', '2027-07-05 21:00', 'open until 22:00'],
    ['08:00-22:00+', '2027-07-06 00:30', 'unknown'],
    ['08:00-22:00+', '2027-07-06 07:00', 'closed until 08:00'],
    ['18:00+', '2027-07-05 12:00', 'closed'],
    ['18:00+', '2027-07-05 20:00', 'unknown'],
  ],
  'sun times': [
    ['08:00-sunset', '2027-01-04 17:00', 'closed until 08:00 +1'],
    ['sunrise-19:00', '2027-07-05 05:45', 'open until 19:00'],
  ],
  comments: [
    ['Mo-Fr 09:00-17:00 open "ring; then wait"', '2027-07-05 10:00', 'open until 17:00'],
    ['Mo-Fr 09:00-17:00 "by appointment"', '2027-07-05 10:00', 'unknown'],
    ['Mo-Fr 09:00-17:00 "by appointment"', '2027-07-05 20:00', 'closed'],
    ['Mo-Fr 09:00-17:00 || "by appointment"', '2027-07-05 20:00', 'unknown'],
  ],
  'missing hours': [
    [null, '2027-07-05 10:00', 'unknown'],
    ['ask at the bar', '2027-07-05 10:00', 'unknown'],
  ],
};

const schedulesByHours = compileOnServer(
  Object.values(CASES_BY_TOPIC)
    .flat()
    .map(([hours]) => hours),
);

function parseLocalTime(text) {
  const [date, hour, minute] = text.split(/[ :]/);
  return {date, minuteOfDay: Number(hour) * 60 + Number(minute)};
}

function formatStatus({state, closesAt, opensAt}) {
  const change = closesAt ?? opensAt;
  if (!change) {
    return state;
  }
  const time = new Date(change.minuteOfDay * 60000).toISOString().slice(11, 16);
  return `${state} until ${time}${change.dayOffset ? ` +${change.dayOffset}` : ''}`;
}

describe.each(Object.entries(CASES_BY_TOPIC))('%s', (_topic, cases) => {
  test.each(cases)('%s at %s is %s', (hours, time, expectedStatus) => {
    const status = getOpeningStatus(
      schedulesByHours.get(hours),
      parseLocalTime(time),
      HOLIDAY_DATES,
    );
    expect(formatStatus(status)).toBe(expectedStatus);
  });
});

test("counts the minutes to closing in Montenegro's time, not the phone's", () => {
  const localTime = getLocalTime(Date.parse('2027-07-15T18:30:00Z'));
  expect(
    getOpeningStatus(
      schedulesByHours.get('Mo-Sa 08:00-21:00'),
      localTime,
      HOLIDAY_DATES,
    ),
  ).toMatchObject({
    state: 'open',
    minutesUntilClose: 30,
  });
});
