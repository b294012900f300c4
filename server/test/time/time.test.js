import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays, getLocalDate} from '../../src/time.js';

test('the local date changes at 22:00 UTC in summer', () => {
  assert.equal(getLocalDate(new Date('2027-07-14T21:59Z')), '2027-07-14');
  assert.equal(getLocalDate(new Date('2027-07-14T22:00Z')), '2027-07-15');
});

test('the local date changes at 23:00 UTC in winter', () => {
  assert.equal(getLocalDate(Date.parse('2027-12-31T22:59Z')), '2027-12-31');
  assert.equal(getLocalDate(Date.parse('2027-12-31T23:00Z')), '2028-01-01');
});

test('addDays counts the leap day', () => {
  assert.equal(addDays('2028-03-01', -1), '2028-02-29');
});
