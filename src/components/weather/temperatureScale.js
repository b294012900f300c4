/** Returns `getBarExtent(row)`: where a row's range lies among all `rows`, as percentages. */
export function createTemperatureScale(rows) {
  const lowest = Math.min(...rows.map(row => row.tMin)) - 1;
  const span = Math.max(...rows.map(row => row.tMax)) + 1 - lowest;
  return ({tMin, tMax}) => ({
    offset: `${((tMin - lowest) / span) * 100}%`,
    length: `${((tMax - tMin) / span) * 100}%`,
  });
}

/** The name of the theme colour that stands for a temperature. */
export function getTemperatureColor(celsius) {
  if (celsius < 12) {
    return 'temperatureCold';
  }
  return celsius < 26 ? 'goldFill' : 'temperatureHot';
}
