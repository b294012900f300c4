const DAY_MS = 24 * 60 * 60 * 1000;
const FORECAST_DAY_COUNT = 7;
const DAYS_PER_MONTH = 30;
const MAINLY_CLEAR_WEATHER_CODE = 1;

// The Swedish locale formats a date as YYYY-MM-DD.
const localDateFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Podgorica',
});

/** Seven rows from a town's climate normals, starting on the local date of `timestamp`. */
function createForecastRows({months}, timestamp) {
  const firstDay = Date.parse(localDateFormat.format(timestamp));
  return Array.from({length: FORECAST_DAY_COUNT}, (_, dayIndex) => {
    const day = new Date(firstDay + dayIndex * DAY_MS);
    const {tMax, tMin, precipDays} = months[day.getUTCMonth()];
    return {
      date: day.toISOString().slice(0, 10),
      tMax,
      tMin,
      weatherCode: MAINLY_CLEAR_WEATHER_CODE,
      precipProb: Math.round((100 * precipDays) / DAYS_PER_MONTH),
      source: 'climate',
    };
  });
}

module.exports = {createForecastRows};
