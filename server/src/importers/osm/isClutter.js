import {hasWifi} from './getSubcategory.js';
import {isSightClutter} from './isSightClutter.js';
import {foldText} from './names/foldText.js';
import {getTaggedName} from './names/taggedNames.js';
import {isDocumented} from './notability.js';

const MIN_UNNAMED_PARKING_CAPACITY = 50;

function isOutOfUse(tags) {
  return (
    tags.disused === 'yes' ||
    tags.abandoned === 'yes' ||
    /^(closed|off)$/.test(tags.opening_hours ?? '')
  );
}

function isPublicParking({tags, foldedName}) {
  return (
    !['customers', 'permit', 'destination'].includes(tags.access) &&
    !/privat|apartment|rooms|gaste|school/.test(foldedName) &&
    !['street_side', 'lane', 'layby', 'garage_boxes'].includes(tags.parking) &&
    (foldedName !== '' ||
      tags.fee === 'yes' ||
      ['underground', 'multi-storey'].includes(tags.parking) ||
      Number(tags.capacity) >= MIN_UNNAMED_PARKING_CAPACITY)
  );
}

function isAccessPoint({tags, foldedName}) {
  return !foldedName || hasWifi(tags) || /wi ?fi|internet/.test(foldedName);
}

/** Roadside stops, coach parks and jetties carry the same tags as stations. */
function isPassengerStation({tags, foldedName}) {
  return (
    tags.highway !== 'bus_stop' &&
    (foldedName !== '' || tags.public_transport === 'station')
  );
}

// What a place of a subcategory must satisfy, beyond the general rules.
const CONDITIONS_BY_SUBCATEGORY = {
  settlement: ({tags}) => tags.place !== 'hamlet' || isDocumented(tags),
  supermarket: ({tags, isNamed}) => isNamed || tags.shop === 'supermarket',
  market: ({tags, foldedName}) =>
    !tags.name || /p(i?jac|azar)|trznica|market|trg/.test(foldedName),
  airport: ({tags}) =>
    tags['aerodrome:type'] === 'public' || tags.aerodrome === 'international',
  bus_station: isPassengerStation,
  ferry: isPassengerStation,
  parking: isPublicParking,
  toilets: ({tags}) => tags.access !== 'customers',
  hotspot: isAccessPoint,
  bank: ({foldedName}) => !foldedName.startsWith('centralna banka'),
  // A `shop` tag of another trade means that the premises have changed hands.
  pharmacy: ({tags}) =>
    !tags.shop || /chemist|cosmetics|medical|pharmacy/.test(tags.shop),
  // Laboratories and public health offices treat nobody, unless they share a surgery.
  clinic: ({foldedName}) =>
    foldedName.includes('ordinacija') ||
    !/laborator|patolog|javno zdravlje|crveni krst/.test(foldedName),
  // Border posts and municipal inspectors take no report of a crime.
  police: ({foldedName}) => !/granicn|border|komunaln/.test(foldedName),
};

/** Whether a candidate would only lengthen a traveller's list, or mislead. */
export function isClutter(candidate) {
  const {tags, category, subcategory, names} = candidate;
  if (['private', 'no'].includes(tags.access)) {
    return true;
  }
  if (category === 'sight') {
    return isSightClutter(candidate);
  }
  const isNamed = !names.isKindOnly;
  if (
    isOutOfUse(tags) ||
    (category === 'food' && !isNamed && !tags.opening_hours)
  ) {
    return true;
  }
  const isListed = CONDITIONS_BY_SUBCATEGORY[subcategory] ?? (() => true);
  return !isListed({tags, isNamed, foldedName: foldText(getTaggedName(tags))});
}
