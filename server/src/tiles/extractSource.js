import {InputError} from '../InputError.js';
import {readOsmFeatures} from '../osm/readOsmFeatures.js';
import {getRegionId, REGIONS} from '../regions.js';
import {isMapFeature, listShapeKinds} from './classifyTags.js';
import {listExtractLabels} from './extractLabels.js';
import {listBaseLabels, listBaseShapes} from './overviewSource.js';
import {dissolveRings} from './regionShapes.js';
import {spliceCoastline} from './spliceCoastline.js';

function isCountry(tags) {
  return tags.boundary === 'administrative' && tags['ISO3166-1'] === 'ME';
}

function getMunicipalityRegionId(tags) {
  return tags.admin_level === '6' ? getRegionId(tags['ISO3166-2']) : undefined;
}

function isCoastline(tags) {
  return tags.natural === 'coastline';
}

function isRelevant(tags, osmType) {
  return (
    isMapFeature(tags, osmType) ||
    (osmType === 'way' && isCoastline(tags)) ||
    (osmType === 'relation' &&
      (isCountry(tags) || Boolean(getMunicipalityRegionId(tags))))
  );
}

function listPaths({geometry}) {
  return geometry.rings ?? [geometry.coordinates];
}

/** Throws for a partial extract, whose packs would replace the map with a nearly empty one. */
function findBoundaries(features, filePath) {
  const findRings = isMatch =>
    features
      .filter(({tags}) => isMatch(tags))
      .flatMap(feature => feature.geometry.rings ?? []);
  const countryRings = findRings(isCountry);
  if (countryRings.length === 0) {
    throw new InputError(
      `${filePath} has no complete boundary with ISO3166-1=ME; expected an extract of the whole country`,
    );
  }
  const regionEntries = REGIONS.map(({id}) => {
    const rings = findRings(tags => getMunicipalityRegionId(tags) === id);
    if (rings.length === 0) {
      throw new InputError(
        `${filePath} has no municipality of regionId=${id}; expected an extract of the whole country`,
      );
    }
    return [id, dissolveRings(rings)];
  });
  return {countryRings, ringsByRegionId: Object.fromEntries(regionEntries)};
}

/** A map source from an OSM extract; the outline supplies what lies beyond it. */
export async function loadExtractSource(filePath, towns) {
  const features = await readOsmFeatures(filePath, isRelevant);
  const {countryRings, ringsByRegionId} = findBoundaries(features, filePath);
  const coastlineWays = features
    .filter(({tags}) => isCoastline(tags))
    .flatMap(listPaths);

  return {
    shapes: [
      ...listBaseShapes({
        countryRings,
        landRings: spliceCoastline(coastlineWays, countryRings),
      }),
      ...features.flatMap(feature =>
        listShapeKinds(feature).map(kind => ({
          kind,
          paths: listPaths(feature),
        })),
      ),
    ],
    labels: [
      ...listBaseLabels(towns),
      ...listExtractLabels(features, countryRings),
    ],
    ringsByRegionId,
  };
}
