import {expandEvents} from '../events/expandEvents.js';
import {compileOpeningHours} from '../openingHours/compileOpeningHours.js';
import {getRegionId} from '../regions.js';

const GUIDE_FORMAT_VERSION = 1;

export function getPhotoPaths({fileName}) {
  return {
    path: `photos/${fileName}`,
    thumbnailPath: `photos/thumbnails/${fileName}`,
  };
}

/** Drops each alias that repeats one of `names` or an earlier alias, ignoring case. */
function deduplicateAliases(aliases, names) {
  const keys = [...names, ...aliases].map(name => name.toLowerCase());
  return aliases.filter(
    (alias, index) =>
      keys.indexOf(alias.toLowerCase()) === names.length + index,
  );
}

function buildPlaces(places, photos) {
  const distinctHours = new Set(places.map(place => place.hours));
  const schedulesByHours = new Map(
    [...distinctHours].map(hours => [hours, compileOpeningHours(hours)]),
  );
  return places.map(place => ({
    ...place,
    aliases: deduplicateAliases(place.aliases, [
      place.nameRu,
      place.nameEn,
      place.nameLocal,
    ]),
    openingSchedule: schedulesByHours.get(place.hours),
    venueRef: place.category === 'food' ? place.id : null,
    photoPaths: photos
      .filter(photo => photo.placeId === place.id)
      .map(photo => getPhotoPaths(photo).path),
  }));
}

function buildTown({municipalityCode, ...town}) {
  return {
    ...town,
    aliases: deduplicateAliases(town.aliases, [
      town.name,
      town.nameRu,
      town.nameEn,
    ]),
    regionId: getRegionId(municipalityCode),
  };
}

/** Converts the result of `readGuideSnapshot` to the `Guide` schema of openapi.yaml. */
export function buildGuide(snapshot, today) {
  return {
    formatVersion: GUIDE_FORMAT_VERSION,
    places: buildPlaces(snapshot.places, snapshot.photos),
    towns: snapshot.towns.map(buildTown),
    events: expandEvents(snapshot.events, today),
    reviews: snapshot.reviews,
    photos: snapshot.photos.map(photo => ({
      ...getPhotoPaths(photo),
      author: photo.author,
      licence: photo.licence,
    })),
    climateNormals: snapshot.climateNormals,
    practicalFacts: snapshot.practicalFacts,
  };
}
