import {listEventsByMonth} from '../../../src/services/events/listEventsByMonth';
import {buildEvent} from '../../support/guideFactories';

/** The event ids under each month, on 15 July 2027. */
function listIdsByMonth(eventOverrides, options) {
  const months = listEventsByMonth({
    events: eventOverrides.map(buildEvent),
    filterId: 'all',
    showPast: false,
    today: '2027-07-15',
    ...options,
  });
  return months.map(({month, events}) => [month, ...events.map(({id}) => id)]);
}

test('events are grouped by month, in date order', () => {
  expect(
    listIdsByMonth([
      {id: 'c', startDate: '2027-09-01'},
      {id: 'b', startDate: '2027-07-30'},
      {id: 'a', startDate: '2027-07-16'},
    ]),
  ).toEqual([
    ['2027-07', 'a', 'b'],
    ['2027-09', 'c'],
  ]);
});

test('a multi-day event appears in each month that it spans', () => {
  expect(
    listIdsByMonth([{id: 'a', startDate: '2027-12-31', endDate: '2028-03-01'}]),
  ).toEqual(
    ['2027-12', '2028-01', '2028-02', '2028-03'].map(month => [month, 'a']),
  );
});

test('an event is listed through its last day, under the current month only', () => {
  expect(
    listIdsByMonth([
      {id: 'ended', startDate: '2027-07-14'},
      {id: 'running', startDate: '2027-06-20', endDate: '2027-07-15'},
    ]),
  ).toEqual([['2027-07', 'running']]);
});

test('with `showPast`, the list covers twelve months each way', () => {
  const events = ['2026-07-01', '2026-08-01', '2028-07-31', '2028-08-01'].map(
    startDate => ({id: startDate, startDate}),
  );
  expect(listIdsByMonth(events, {showPast: true})).toEqual([
    ['2026-08', '2026-08-01'],
    ['2028-07', '2028-07-31'],
  ]);
});

test.each([
  ['join', ['join', 'both', 'holiday']],
  ['watch', ['watch', 'both', 'holiday']],
  ['holidays', ['holiday']],
])('filterId=%s keeps %j', (filterId, expectedIds) => {
  const events = [
    ...['join', 'watch', 'both'].map(id => ({id, participation: id})),
    {id: 'holiday', kind: 'state_holiday', participation: 'both'},
  ];
  expect(listIdsByMonth(events, {filterId})).toEqual([
    ['2027-07', ...expectedIds],
  ]);
});
