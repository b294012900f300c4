import assert from 'node:assert/strict';
import {test} from 'node:test';
import {expandEvents} from '../../src/events/expandEvents.js';

const TODAY = '2027-03-15';
const REGATTA = {
  id: 'regatta',
  kind: 'festival',
  recurrence: {type: 'fixed', start: '07-22', dayCount: 1},
};

function buildOperatorEvent(id, date) {
  return {id, recurrence: null, startDate: date, endDate: date};
}

const listIds = events => expandEvents(events, TODAY).map(event => event.id);

test('a rule expands from last year to two years ahead', () => {
  assert.deepEqual(listIds([REGATTA]), [
    'regatta-2026-07-22',
    'regatta-2027-07-22',
    'regatta-2028-07-22',
    'regatta-2029-07-22',
  ]);
});

test('an operator event replaces only the occurrence of its own year', () => {
  const events = [REGATTA, buildOperatorEvent('regatta', '2027-08-01')];

  assert.deepEqual(listIds(events), [
    'regatta-2026-07-22',
    'regatta-2027-08-01',
    'regatta-2028-07-22',
    'regatta-2029-07-22',
  ]);
});

test('an operator event with another id replaces nothing', () => {
  const events = [REGATTA, buildOperatorEvent('fair', '2027-08-01')];

  assert.equal(listIds(events).length, 5);
});

test('an operator event that ended before last year is left out', () => {
  assert.deepEqual(listIds([buildOperatorEvent('fair', '2025-12-31')]), []);
});

test('only a state holiday is a national holiday', () => {
  const flags = ['state_holiday', 'religious_holiday', 'observance'].map(
    kind => expandEvents([{...REGATTA, kind}], TODAY)[0].isNationalHoliday,
  );

  assert.deepEqual(flags, [true, false, false]);
});
