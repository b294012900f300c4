import {createPlaceSearch} from '../search/createPlaceSearch';
import {addDays} from '../time/localTime';
import {createPlaceLister} from './createPlaceLister';
import {findPostings, readCollections, readPlace} from './readGuideDatabase';
import {openDatabase} from './sqliteDatabase';

function indexByField(records, field) {
  const recordsByKey = new Map();
  records.forEach(record => recordsByKey.set(record[field], record));
  return recordsByKey;
}

function getHolidayDates(events) {
  const dates = new Set();
  for (const event of events.filter(
    ({isNationalHoliday}) => isNationalHoliday,
  )) {
    for (
      let date = event.startDate;
      date <= event.endDate;
      date = addDays(date, 1)
    ) {
      dates.add(date);
    }
  }
  return dates;
}

/** The guide service's state, apart from `status` and `version`. */
export function buildContent({
  places = [],
  towns = [],
  events = [],
  climateNormals = [],
  practicalFacts = [],
}) {
  return {
    places,
    placesById: indexByField(places, 'id'),
    towns,
    townsById: indexByField(towns, 'id'),
    events,
    holidayDates: getHolidayDates(events),
    climateByTownId: indexByField(climateNormals, 'townId'),
    practicalFacts,
  };
}

/** Opens a guide's database and loads its lists. Rejects when it is empty, outdated or damaged. */
export async function openGuide(sqlite, databaseName) {
  const database = await openDatabase(sqlite, databaseName);
  try {
    const collections = await readCollections(database);
    const content = buildContent(collections);
    return {
      content,
      listPlaces: createPlaceLister({
        ...collections,
        holidayDates: content.holidayDates,
      }),
      searchPlaces: createPlaceSearch({
        ...collections,
        findPostings: criteria => findPostings(database, criteria),
      }),
      readPlace: id => readPlace(database, id),
      close: database.close,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
