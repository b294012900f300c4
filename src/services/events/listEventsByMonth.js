import {addDays} from '../time/localTime';

export const EVENT_FILTER_IDS = ['all', 'join', 'watch', 'holidays'];

const FILTER_PREDICATES = {
  all: () => true,
  join: event => event.participation !== 'watch',
  watch: event => event.participation !== 'join',
  holidays: event => event.kind !== 'festival',
};

const getMonth = date => date.slice(0, 7);

function listSpannedMonths({startDate, endDate}) {
  const months = [];
  for (
    let month = getMonth(startDate);
    month <= getMonth(endDate);
    month = getMonth(addDays(`${month}-28`, 4))
  ) {
    months.push(month);
  }
  return months;
}

/** A customary period sorts by its middle, so that a long one does not precede the dated events. */
function getSortTime({startDate, endDate, approximateDateEn}) {
  return approximateDateEn === null
    ? Date.parse(startDate)
    : (Date.parse(startDate) + Date.parse(endDate)) / 2;
}

/**
 * Groups events under each `YYYY-MM` month that they span, in date order. The
 * guide repeats its events for several years, so the list ends twelve months
 * after `today` and, with `showPast`, starts twelve months before it.
 */
export function listEventsByMonth({events, filterId, showPast, today}) {
  const firstDate = showPast ? addDays(today, -365) : today;
  const lastMonth = getMonth(addDays(today, 365));
  const eventsByMonth = new Map();

  const matchingEvents = events
    .filter(
      event => event.endDate >= firstDate && FILTER_PREDICATES[filterId](event),
    )
    .sort((a, b) => getSortTime(a) - getSortTime(b));
  for (const event of matchingEvents) {
    for (const month of listSpannedMonths(event)) {
      if (month >= getMonth(firstDate) && month <= lastMonth) {
        eventsByMonth.set(month, [...(eventsByMonth.get(month) ?? []), event]);
      }
    }
  }
  return [...eventsByMonth.keys()]
    .sort()
    .map(month => ({month, events: eventsByMonth.get(month)}));
}
