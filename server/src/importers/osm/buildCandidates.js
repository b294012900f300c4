import {getCategory} from '../../categories.js';
import {getExtentMeters} from '../../osm/geometry.js';
import {getSubcategory} from './getSubcategory.js';
import {isClutter} from './isClutter.js';
import {buildNames} from './names/buildNames.js';
import {foldText} from './names/foldText.js';
import {getNameKey} from './names/getNameKey.js';
import {splitGenericTerm} from './names/splitGenericTerm.js';

// A candidate is one OSM object, or one editorial sight, before duplicates are merged.

function buildCandidate(feature, subcategory) {
  const names = subcategory && buildNames(feature.tags, subcategory);
  if (!names) {
    return null;
  }
  const isSight = getCategory(subcategory) === 'sight';
  const comparedNames = isSight
    ? [names.local, names.en, names.ru]
    : [names.local];
  const ownNames = names.isKindOnly ? [] : comparedNames;
  return {
    ...feature,
    subcategory,
    category: getCategory(subcategory),
    names,
    foldedNames: ownNames.map(foldText),
    nameKeys: ownNames.map(name => getNameKey(name, subcategory)),
    // A mere attraction may be a second copy of any sight, unless its name says what it is.
    isKindVague:
      subcategory === 'landmark' && !splitGenericTerm(names.local).term,
    wikidata: feature.tags.wikidata,
    extentMeters: getExtentMeters(feature.geometry),
  };
}

/** The ATM of a bank, shop or fuel station is a place of its own; the host's hours are not its hours. */
function buildHostedAtm({id, tags, lat, lon}) {
  const addressTags = Object.entries(tags).filter(([key]) =>
    key.startsWith('addr:'),
  );
  const bankName =
    tags.amenity === 'bank'
      ? (tags.name ?? tags.brand ?? tags.operator)
      : undefined;
  const atmFeature = {
    id: id.replace('osm-', 'putokaz-atm-'),
    tags: {
      ...Object.fromEntries(addressTags),
      operator: tags['atm:operator'] ?? bankName,
      opening_hours: tags['opening_hours:atm'] ?? tags['atm:opening_hours'],
      access: tags.access,
      disused: tags.disused,
    },
    geometry: {type: 'point', lat, lon},
    lat,
    lon,
    isHosted: true,
  };
  return buildCandidate(atmFeature, 'atm');
}

/** An object that an editorial sight names by id is never clutter, since it supplies that sight's contact details. */
export function buildOsmCandidates(placeFeatures, editorialIds) {
  return placeFeatures
    .flatMap(feature => [
      buildCandidate(feature, getSubcategory(feature)),
      feature.tags.atm === 'yes' && feature.tags.amenity !== 'atm'
        ? buildHostedAtm(feature)
        : null,
    ])
    .filter(
      candidate =>
        candidate && (editorialIds.has(candidate.id) || !isClutter(candidate)),
    );
}

export function buildEditorialCandidate(sight, wikidataById) {
  const names = [sight.nameLocal, sight.nameEn, sight.nameRu];
  return {
    ...sight,
    category: 'sight',
    isEditorial: true,
    // Aliases also name what lies beside a sight, so they match only a place of its own kind.
    foldedNames: names.map(foldText),
    nameKeys: [...names, ...sight.aliases].map(name =>
      getNameKey(name, sight.subcategory),
    ),
    wikidata: wikidataById.get(sight.id),
    extentMeters: 0,
  };
}
