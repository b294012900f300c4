import {getConditionId} from '../../../src/services/weather/weatherConditions';

test.each([
  [0, 'sunny'],
  [1, 'mostlySunny'],
  [2, 'partlyCloudy'],
  [3, 'cloudy'],
  [45, 'fog'],
  [53, 'drizzle'],
  [63, 'rain'],
  [73, 'snow'],
  [81, 'showers'],
  [86, 'snow'],
  [95, 'thunderstorm'],
])('WMO code %d is %s', (weatherCode, expectedId) => {
  expect(getConditionId(weatherCode)).toBe(expectedId);
});
