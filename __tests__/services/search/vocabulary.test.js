import {readFileSync} from 'node:fs';
import {KINDS} from '../../../src/services/search/vocabulary/vocabulary';

const SUBCATEGORY_ENUM_PATTERN = /Subcategory:[^[]+\[([^\]]+)\]/;

const subcategories = readFileSync('server/openapi.yaml', 'utf8')
  .match(SUBCATEGORY_ENUM_PATTERN)[1]
  .match(/\w+/g);

it('has terms for every subcategory of the contract and for no other', () => {
  const coveredSubcategories = KINDS.flatMap(kind => kind.subcategories ?? []);
  // A landmark is any sight that fits no other subcategory; its terms list all sights.
  expect(new Set([...coveredSubcategories, 'landmark'])).toEqual(
    new Set(subcategories),
  );
});
