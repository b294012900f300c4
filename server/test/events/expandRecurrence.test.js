import assert from 'node:assert/strict';
import {test} from 'node:test';
import {expandRecurrence} from '../../src/events/expandRecurrence.js';
import {recurrenceSchema} from '../../src/events/recurrenceSchema.js';

const expandRule = (rule, year) =>
  expandRecurrence(recurrenceSchema.parse(rule), year);

const STATEHOOD_DAY = {
  type: 'fixed',
  start: '07-13',
  dayCount: 2,
  hasSundaySubstitute: true,
};
const FIRST_SATURDAY = {
  type: 'weekday',
  month: 8,
  weekday: 'saturday',
  ordinal: 1,
};
const EASTER_WEEKEND = {type: 'easter', offsetDays: -2, dayCount: 4};
const EID_AL_FITR = {type: 'islamic', month: 10, day: 1, dayCount: 3};
const LABEL = {ru: 'обычно зимой', en: 'usually in winter'};

// prettier-ignore
const PERIOD_CASES = [
  ['a holiday on weekdays lasts two days', STATEHOOD_DAY, 2027, '2027-07-13/2027-07-14'],
  ['a holiday that starts on Sunday adds Tuesday', STATEHOOD_DAY, 2025, '2025-07-13/2025-07-15'],
  ['a holiday that ends on Sunday adds Monday', STATEHOOD_DAY, 2024, '2024-07-13/2024-07-15'],
  ['a holiday that ends on Saturday adds no day', STATEHOOD_DAY, 2029, '2029-07-13/2029-07-14'],
  ['Sunday adds no day without the option', {type: 'fixed', start: '07-13'}, 2025, '2025-07-13/2025-07-13'],
  ['a fixed period can end in the next year', {type: 'fixed', start: '12-31', dayCount: 2}, 2027, '2027-12-31/2028-01-01'],
  ['the first Saturday can be day 1', FIRST_SATURDAY, 2026, '2026-08-01/2026-08-01'],
  ['the fourth Saturday can be day 28', {...FIRST_SATURDAY, ordinal: 4}, 2027, '2027-08-28/2027-08-28'],
  ['Orthodox Easter is given in Gregorian dates', {...EASTER_WEEKEND, church: 'orthodox'}, 2027, '2027-04-30/2027-05-03'],
  ['Western Easter has its own date', {...EASTER_WEEKEND, church: 'western'}, 2027, '2027-03-26/2027-03-29'],
  ['an Islamic date follows the Umm al-Qura calendar', EID_AL_FITR, 2025, '2025-03-30/2025-04-01'],
  ['Nisan is found in a Hebrew leap year', {type: 'hebrew', month: 'Nisan', day: 15}, 2027, '2027-04-22/2027-04-22'],
  ['Tishri is found in autumn', {type: 'hebrew', month: 'Tishri', day: 10}, 2026, '2026-09-21/2026-09-21'],
  ['a customary period can end in the next year', {type: 'customary', start: '12-11', end: '01-20', label: LABEL}, 2027, '2027-12-11/2028-01-20'],
];

for (const [name, rule, year, expectedPeriod] of PERIOD_CASES) {
  test(name, () => {
    const periods = expandRule(rule, year).map(
      ({startDate, endDate}) => `${startDate}/${endDate}`,
    );

    assert.deepEqual(periods, [expectedPeriod]);
  });
}

test('an Islamic date can occur twice in a year', () => {
  assert.equal(expandRule(EID_AL_FITR, 2033).length, 2);
});

test('an Islamic date is labelled as expected, in both languages', () => {
  assert.deepEqual(expandRule(EID_AL_FITR, 2025)[0].approximateDate, {
    ru: 'ожидается около 30 марта',
    en: 'expected around 30 March',
  });
});

test('a customary period carries its label', () => {
  const rule = {type: 'customary', start: '02-01', end: '02-28', label: LABEL};

  assert.deepEqual(expandRule(rule, 2027)[0].approximateDate, LABEL);
});

test('an exact date has no label', () => {
  assert.equal(expandRule(STATEHOOD_DAY, 2027)[0].approximateDate, null);
});
