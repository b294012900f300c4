import {getSunTimes} from '../../../src/services/weather/getSunTimes';
import {KOTOR} from '../../support/app/points';

// At 42.4° N the solstices have about 15.3 and 9.1 hours of daylight.
test.each([
  ['2027-06-21', 15.3],
  ['2027-12-21', 9.1],
])('%s has %d hours of daylight in Kotor', (date, expectedHourCount) => {
  const {sunriseMinute, sunsetMinute} = getSunTimes(date, KOTOR);
  expect((sunsetMinute - sunriseMinute) / 60).toBeCloseTo(expectedHourCount, 1);
});

test('sunrise is about an hour later on the first day of summer time', () => {
  const [winterMinute, summerMinute] = ['2027-03-27', '2027-03-28'].map(
    date => getSunTimes(date, KOTOR).sunriseMinute,
  );
  expect(summerMinute - winterMinute).toBeCloseTo(60, -1);
});
