import {getDistanceMeters} from '../../osm/geometry.js';

// A town's distance is divided by its weight, so a city keeps its suburbs and a
// resort only its own neighbourhood.
const CITY_WEIGHT = 3;
const MUNICIPAL_SEAT_WEIGHT = 2;
const MIN_CITY_POPULATION = 50000;

const OTHER_MUNICIPALITY_FACTOR = 3;
const ACROSS_WATER_FACTOR = 3;
const WATER_SAMPLE_FRACTIONS = [0.25, 0.5, 0.75];
const MIN_WATER_CROSSING_METERS = 600;

function getTownWeight(town, population) {
  if (population >= MIN_CITY_POPULATION) {
    return CITY_WEIGHT;
  }
  return town.isMunicipalSeat ? MUNICIPAL_SEAT_WEIGHT : 1;
}

/** Returns `findTown(point)`: the town of `towns` that a traveller would say the point is in or near. */
export function createTownLocator({
  towns,
  populationsByOsmId,
  findMunicipalityCode,
}) {
  const weights = towns.map(town =>
    getTownWeight(town, populationsByOsmId.get(town.osmId)),
  );

  // The two shores of the Bay of Kotor are a kilometre apart and half an hour by road.
  function isAcrossWater(point, town) {
    return WATER_SAMPLE_FRACTIONS.every(
      fraction =>
        !findMunicipalityCode({
          lat: point.lat + (town.lat - point.lat) * fraction,
          lon: point.lon + (town.lon - point.lon) * fraction,
        }),
    );
  }

  return function findTown(point) {
    const municipalityCode = findMunicipalityCode(point);
    const options = towns
      .map((town, index) => {
        const distance = getDistanceMeters(point, town);
        const isElsewhere =
          municipalityCode && town.municipalityCode !== municipalityCode;
        const factor = isElsewhere ? OTHER_MUNICIPALITY_FACTOR : 1;
        return {town, distance, cost: (distance * factor) / weights[index]};
      })
      .sort((first, second) => first.cost - second.cost);

    const maxCost = options[0].cost * ACROSS_WATER_FACTOR;
    const sameShoreOption = options.find(
      ({town, distance, cost}) =>
        cost <= maxCost &&
        (!municipalityCode ||
          distance < MIN_WATER_CROSSING_METERS ||
          !isAcrossWater(point, town)),
    );
    return (sameShoreOption ?? options[0]).town;
  };
}
