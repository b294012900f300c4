import {expandRecurrence} from './expandRecurrence.js';

const YEAR_OFFSETS = [-1, 0, 1, 2];

function getYear(date) {
  return Number(date.slice(0, 4));
}

function buildGuideEvent(event, {startDate, endDate, approximateDate}) {
  return {
    id: `${event.id}-${startDate}`,
    kind: event.kind,
    titleRu: event.titleRu,
    titleEn: event.titleEn,
    descRu: event.descRu,
    descEn: event.descEn,
    startDate,
    endDate,
    approximateDateRu: approximateDate?.ru ?? null,
    approximateDateEn: approximateDate?.en ?? null,
    town: event.town,
    townId: event.townId,
    placeId: event.placeId,
    lat: event.lat,
    lon: event.lon,
    participation: event.participation,
    isNationalHoliday: event.kind === 'state_holiday',
  };
}

/**
 * Returns the occurrences of `events`, ordered by start date. Rules expand from
 * the year before `today` to two years after it; the window has whole calendar
 * years, so the result changes only on 1 January.
 */
export function expandEvents(events, today) {
  const years = YEAR_OFFSETS.map(offset => getYear(today) + offset);
  const datedEvents = events.filter(event => event.recurrence === null);
  const isReplaced = ({id}, year) =>
    datedEvents.some(
      event => event.id === id && getYear(event.startDate) === year,
    );

  const recurringOccurrences = events
    .filter(event => event.recurrence !== null)
    .flatMap(event =>
      years
        .filter(year => !isReplaced(event, year))
        .flatMap(year => expandRecurrence(event.recurrence, year))
        .map(occurrence => buildGuideEvent(event, occurrence)),
    );
  const datedOccurrences = datedEvents
    .filter(event => getYear(event.endDate) >= years[0])
    .map(event => buildGuideEvent(event, event));

  const getSortKey = event => `${event.startDate} ${event.id}`;
  return [...recurringOccurrences, ...datedOccurrences].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
}
