import {InputError} from '../../InputError.js';
import {getRepresentativePoint} from '../../osm/geometry.js';
import {readOsmFeatures} from '../../osm/readOsmFeatures.js';
import {getRegionId} from '../../regions.js';
import {getTaggedSubcategory} from './getSubcategory.js';

const BORDER_ID = 'osm-relation-53296';
const STREET_PATTERN =
  /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street|pedestrian)$/;

function isMunicipality(tags) {
  return tags.admin_level === '6' && Boolean(getRegionId(tags['ISO3166-2']));
}

function isStreet(tags) {
  return Boolean(tags.name) && STREET_PATTERN.test(tags.highway);
}

function isPlace(tags) {
  return Boolean(getTaggedSubcategory(tags)) || tags.atm === 'yes';
}

function isRelevant(tags, osmType) {
  return (
    isPlace(tags) ||
    'wikidata' in tags ||
    (osmType === 'way' && isStreet(tags)) ||
    (osmType === 'relation' && tags.boundary === 'administrative')
  );
}

/** Reads what the importer needs from an extract. Each of `placeFeatures` has `lat` and `lon`. */
export async function readCountry(filePath) {
  const features = await readOsmFeatures(filePath, isRelevant);
  const border = features.find(feature => feature.id === BORDER_ID);
  const municipalities = features
    .filter(({tags, geometry}) => isMunicipality(tags) && geometry.rings)
    .map(({tags, geometry}) => ({
      code: tags['ISO3166-2'],
      rings: geometry.rings,
    }));
  if (!border || municipalities.length === 0) {
    throw new InputError(
      `${filePath} lacks the complete border of Montenegro (relation 53296) or its ` +
        'municipalities: it is truncated or covers another area. Nothing was changed.',
    );
  }

  return {
    borderRings: border.geometry.rings,
    municipalities,
    streets: features.filter(
      ({tags, geometry}) => isStreet(tags) && geometry.type !== 'point',
    ),
    wikidataById: new Map(features.map(({id, tags}) => [id, tags.wikidata])),
    placeFeatures: features
      .filter(feature => isPlace(feature.tags))
      .map(feature => ({
        ...feature,
        ...getRepresentativePoint(feature.geometry),
      })),
  };
}
