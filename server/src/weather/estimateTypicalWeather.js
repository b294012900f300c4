import {roundToDecimals} from '../roundToDecimals.js';

const WMO_CODES = {
  clear: 0,
  mainlyClear: 1,
  partlyCloudy: 2,
  overcast: 3,
  slightRain: 61,
  slightSnow: 71,
};
// The normals have no cloud cover, so the share of wet days stands for it. The
// wettest months of the country have precipitation on 40 to 45 % of their days.
const DRY_CONDITIONS = [
  {precipProbBelow: 15, weatherCode: WMO_CODES.clear},
  {precipProbBelow: 24, weatherCode: WMO_CODES.mainlyClear},
  {precipProbBelow: 34, weatherCode: WMO_CODES.partlyCloudy},
  {precipProbBelow: 40, weatherCode: WMO_CODES.overcast},
];
const MAX_SNOW_TEMPERATURE = 1;

function selectWeatherCode({tMax, tMin, precipProb}) {
  const dryCondition = DRY_CONDITIONS.find(
    ({precipProbBelow}) => precipProb < precipProbBelow,
  );
  if (dryCondition) {
    return dryCondition.weatherCode;
  }
  return (tMax + tMin) / 2 <= MAX_SNOW_TEMPERATURE
    ? WMO_CODES.slightSnow
    : WMO_CODES.slightRain;
}

/** A month's normals, placed at its midpoint. `monthIndex` may be -1 or 12. */
function getMidMonthNormals(months, year, monthIndex) {
  const dayCount = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
  const {tMax, tMin, precipDays} = months[(monthIndex + 12) % 12];
  return {
    time:
      (Date.UTC(year, monthIndex, 1) + Date.UTC(year, monthIndex, dayCount)) /
      2,
    tMax,
    tMin,
    precipProb: (100 * precipDays) / dayCount,
  };
}

/**
 * Interpolates linearly between the normals of the two months whose midpoints
 * surround `date` (`YYYY-MM-DD`). `months` runs from January to December.
 */
export function estimateTypicalWeather(months, date) {
  const day = new Date(date);
  const getNormals = monthOffset =>
    getMidMonthNormals(
      months,
      day.getUTCFullYear(),
      day.getUTCMonth() + monthOffset,
    );
  const current = getNormals(0);
  const adjacent = getNormals(day.getTime() < current.time ? -1 : 1);
  const weight =
    (day.getTime() - current.time) / (adjacent.time - current.time);
  const interpolateField = field =>
    current[field] + weight * (adjacent[field] - current[field]);

  const weather = {
    tMax: roundToDecimals(interpolateField('tMax'), 1),
    tMin: roundToDecimals(interpolateField('tMin'), 1),
    precipProb: Math.round(interpolateField('precipProb')),
  };
  return {...weather, weatherCode: selectWeatherCode(weather)};
}
