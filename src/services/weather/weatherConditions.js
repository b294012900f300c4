// Each condition covers the WMO weather codes up to and including `maxCode`.
const CONDITIONS = [
  {maxCode: 0, id: 'sunny'},
  {maxCode: 1, id: 'mostlySunny'},
  {maxCode: 2, id: 'partlyCloudy'},
  {maxCode: 39, id: 'cloudy'},
  {maxCode: 49, id: 'fog'},
  {maxCode: 59, id: 'drizzle'},
  {maxCode: 69, id: 'rain'},
  {maxCode: 79, id: 'snow'},
  {maxCode: 82, id: 'showers'},
  {maxCode: 90, id: 'snow'},
  {maxCode: Infinity, id: 'thunderstorm'},
];

export function getConditionId(weatherCode) {
  return CONDITIONS.find(condition => weatherCode <= condition.maxCode).id;
}
