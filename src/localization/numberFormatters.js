const MILES_PER_KM = 0.621371;
const BYTE_UNITS = [
  {key: 'units.gigabytes', sizeBytes: 1e9},
  {key: 'units.megabytes', sizeBytes: 1e6},
  {key: 'units.kilobytes', sizeBytes: 1e3},
];

export function createNumberFormatters({t, units}) {
  const decimalSeparator = t('units.decimalSeparator');
  const formatTenths = value => value.toFixed(1).replace('.', decimalSeparator);

  function formatDistance(distanceKm) {
    const value = units === 'mi' ? distanceKm * MILES_PER_KM : distanceKm;
    const tenthCount = Math.round(value * 10);
    if (tenthCount >= 100) {
      return t(`units.${units}`, {count: Math.round(value)});
    }
    return t(`units.${units}Fraction`, {
      value:
        tenthCount === 0
          ? `< ${formatTenths(0.1)}`
          : formatTenths(tenthCount / 10),
    });
  }

  function formatSize(sizeBytes) {
    const unit = BYTE_UNITS.find(candidate => sizeBytes >= candidate.sizeBytes);
    if (!unit) {
      return t('units.kilobytes', {value: Math.ceil(sizeBytes / 1e3)});
    }
    const value = sizeBytes / unit.sizeBytes;
    const isWhole = value >= 100 || unit.sizeBytes === 1e3;
    return t(unit.key, {
      value: isWhole ? Math.round(value) : formatTenths(value),
    });
  }

  return {
    formatDistance,
    formatSize,
    formatRating: formatTenths,
    formatPriceLevel: priceLevel => '€'.repeat(priceLevel),
    formatTemperature: celsius => `${Math.round(celsius)}°`.replace('-', '−'),
    // With a decimal point in both languages, so that another app or a dispatcher can use them.
    formatCoordinates: ({lat, lon}) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
  };
}
