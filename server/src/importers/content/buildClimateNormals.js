import {roundToDecimals} from '../../roundToDecimals.js';

// The lapse rate of the standard atmosphere.
const LAPSE_RATE_CELSIUS_PER_METER = 0.0065;
// A smaller difference is within the error of a town's elevation.
const MIN_ELEVATION_DIFFERENCE_METERS = 50;

/** Returns the normals of `station` with temperatures corrected to the elevation of `town`. */
export function buildClimateNormals(town, station) {
  const elevationDifference = town.elevation - station.elevation;
  const isElevationCorrected =
    Math.abs(elevationDifference) >= MIN_ELEVATION_DIFFERENCE_METERS;
  const temperatureOffset = isElevationCorrected
    ? -elevationDifference * LAPSE_RATE_CELSIUS_PER_METER
    : 0;
  const correctTemperature = temperature =>
    roundToDecimals(temperature + temperatureOffset, 1);

  return {
    townId: town.id,
    stationName: station.name,
    isElevationCorrected,
    months: station.tMax.map((tMax, monthIndex) => ({
      tMax: correctTemperature(tMax),
      tMin: correctTemperature(station.tMin[monthIndex]),
      precipDays: station.precipDays[monthIndex],
      precipMm: station.precipMm[monthIndex],
    })),
  };
}
