import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isInMontenegro} from '../../src/outline.js';

const CASES = [
  ['Podgorica', {lat: 42.4415, lon: 19.2621}, true],
  ['the islet of Mamula', {lat: 42.3954, lon: 18.5583}, true],
  ['Our Lady of the Rocks', {lat: 42.4868, lon: 18.6889}, true],
  ['Grmožur on Lake Skadar', {lat: 42.2379, lon: 19.1328}, true],
  ['the border peak Zla Kolata', {lat: 42.485, lon: 19.8972}, true],
  ['Dubrovnik', {lat: 42.6407, lon: 18.1083}, false],
  ['Shkodër', {lat: 42.0693, lon: 19.5126}, false],
  ['the open sea', {lat: 42.1, lon: 18.6}, false],
  ['Kotor with swapped coordinates', {lat: 18.7712, lon: 42.4247}, false],
];

for (const [name, point, expected] of CASES) {
  test(`${name} is ${expected ? 'inside' : 'outside'} Montenegro`, () => {
    assert.equal(isInMontenegro(point), expected);
  });
}
