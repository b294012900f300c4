import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  booleanCell,
  createEnumCell,
  createNumberCell,
  createUrlCell,
  priceLevelCell,
} from '../../src/importers/csv/cells.js';
import {dateCell} from '../../src/importers/csv/dateCells.js';

const numberCell = createNumberCell({min: -50, max: 50});
const httpsCell = createUrlCell(['https']);

for (const [cell, text, expectedValue] of [
  [dateCell, '2027-07-04', '2027-07-04'],
  [dateCell, '04.07.2027', '2027-07-04'],
  [dateCell, '4. 7. 2027.', '2027-07-04'],
  [dateCell, '04.07.27', '2027-07-04'],
  [dateCell, '4 Jul 2027', '2027-07-04'],
  [dateCell, '2027-07-04 00:00:00', '2027-07-04'],
  [dateCell, '14/07/2027', '2027-07-14'],
  [dateCell, '7/14/2027', '2027-07-14'],
  [dateCell, '07/07/2027', '2027-07-07'],
  [numberCell, '42,424', 42.424],
  [numberCell, '\u22123,5', -3.5],
  [numberCell, '1.51E+01', 15.1],
  [priceLevelCell, '2,0', 2],
  [booleanCell, 'ИСТИНА', true],
  [booleanCell, 'No', false],
  [createEnumCell(['fast_food']), 'Fast food', 'fast_food'],
  [httpsCell, 'HTTPS://Example.org', 'https://example.org/'],
]) {
  test(`"${text}" is read as ${expectedValue}`, () => {
    assert.equal(cell.parse(text), expectedValue);
  });
}

for (const [cell, text, expectedMessage] of [
  [dateCell, '01/02/2027', /ambiguous; write 2027-02-01 or 2027-01-02/],
  [dateCell, '29.02.2027', /expected a date/],
  [dateCell, '07.14.2027', /expected a date/],
  [dateCell, '4 Foo 2027', /expected a date/],
  [dateCell, '46582', /expected a date/],
  [dateCell, '0227-07-14', /expected a date/],
  [dateCell, '14.07.2027 19:30', /with no time/],
  [numberCell, '1.234,5', /expected a number/],
  [numberCell, '0x10', /expected a number/],
  [priceLevelCell, '2,5', /expected an integer from 1 to 4/],
  [booleanCell, 'maybe', /expected yes or no/],
  [httpsCell, 'http://example.org', /starts with https:/],
  [httpsCell, 'example.org', /starts with https:/],
]) {
  test(`"${text}" is refused`, () => {
    assert.match(cell.safeParse(text).error.issues[0].message, expectedMessage);
  });
}
