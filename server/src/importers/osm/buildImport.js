import {InputError} from '../../InputError.js';
import {isPointInRings} from '../../osm/geometry.js';
import {assignPlaceIds} from './assignPlaceIds.js';
import {
  buildEditorialCandidate,
  buildOsmCandidates,
} from './buildCandidates.js';
import {buildPlace} from './buildPlace.js';
import {createAddressBuilder} from './createAddressBuilder.js';
import {createMunicipalityLocator} from './createMunicipalityLocator.js';
import {createTownLocator} from './createTownLocator.js';
import {mergeDuplicates} from './mergeDuplicates.js';
import {selectOsmTowns} from './selectOsmTowns.js';

function isSettlement({subcategory}) {
  return subcategory === 'settlement';
}

/** Turns the result of `readCountry` into `{places, osmTowns}`, given the rows already stored. */
export function buildImport(
  country,
  {storedTowns, storedPlaces, editorialSights},
) {
  const editorialTowns = storedTowns.filter(
    town => town.source === 'editorial',
  );
  const townOsmIds = new Set(editorialTowns.map(town => town.osmId));
  const candidates = buildOsmCandidates(
    country.placeFeatures,
    new Set([...editorialSights.map(sight => sight.id), ...townOsmIds]),
  ).filter(candidate => isPointInRings(candidate, country.borderRings));
  const clusters = mergeDuplicates(
    candidates,
    editorialSights.map(sight =>
      buildEditorialCandidate(sight, country.wikidataById),
    ),
  );

  const settlements = candidates.filter(isSettlement);
  const findMunicipalityCode = createMunicipalityLocator(
    country.municipalities,
  );
  const osmTowns = selectOsmTowns(mergeDuplicates(settlements, []), {
    storedTowns,
    findMunicipalityCode,
  });
  const towns = [...editorialTowns, ...osmTowns];
  if (towns.length === 0) {
    throw new InputError(
      'The extract has no city or town. Nothing was changed.',
    );
  }

  const findTown = createTownLocator({
    towns,
    findMunicipalityCode,
    populationsByOsmId: new Map(
      settlements.map(({id, tags}) => [id, Number(tags.population)]),
    ),
  });
  const buildAddress = createAddressBuilder({
    streets: country.streets,
    localities: settlements,
  });
  const idsByCluster = assignPlaceIds(clusters, {storedPlaces, townOsmIds});
  const places = clusters.map(cluster =>
    buildPlace({
      id: idsByCluster.get(cluster),
      cluster,
      findTown,
      buildAddress,
    }),
  );
  return {places, osmTowns};
}
