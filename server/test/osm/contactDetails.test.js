import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  getAcceptsCards,
  getPhone,
  getWebsite,
} from '../../src/importers/osm/contactDetails.js';

for (const [phone, expectedPhone] of [
  ['032/000-111', '+382 32 000 111'],
  ['00382 67 000111', '+382 67 000 111'],
  ['+382 (0)32 000 111; +382 67 000 222', '+382 32 000 111'],
  ['(+382) 67000111', '+382 67 000 111'],
  ['+49 151 0000 1111', '+4915100001111'],
  ['19891', '19891'],
  ['+382 69', null],
]) {
  test(`the phone ${phone} is ${expectedPhone}`, () => {
    assert.equal(getPhone({phone}), expectedPhone);
  });
}

for (const [website, expectedWebsite] of [
  ['www.example.com', 'http://www.example.com/'],
  ['https://example.com/menu?utm_source=map', 'https://example.com/menu'],
  ['owner@example.com', null],
  ['ftp://example.com', null],
  ['ExampleApartments', null],
]) {
  test(`the website ${website} is ${expectedWebsite}`, () => {
    assert.equal(getWebsite({website}), expectedWebsite);
  });
}

test('accepting cash says nothing about cards', () => {
  assert.equal(getAcceptsCards({'payment:cash': 'yes'}), null);
});

test('accepting one kind of card counts as accepting cards', () => {
  assert.equal(
    getAcceptsCards({
      'payment:credit_cards': 'no',
      'payment:debit_cards': 'yes',
    }),
    true,
  );
});
