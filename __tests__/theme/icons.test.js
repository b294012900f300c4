import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {readOpenApiDocument} from '../../dev/standInServer/readOpenApiDocument';
import {MARKER_IMAGES} from '../../src/assets/markers/markerImages';
import * as natureScenes from '../../src/assets/scenes/natureScenes';
import * as townScenes from '../../src/assets/scenes/townScenes';
import {categoryGradients} from '../../src/theme/colors';
import {
  CLUSTER_STEPS,
  getClusterImageName,
  getPinImageName,
} from '../../src/theme/markerImageNames';
import {
  getPlaceAppearance,
  listPlaceAppearances,
} from '../../src/theme/placeAppearance';
import {listMatches, readSourceFiles} from '../support/readSourceFiles';

// Source fragments in which every string literal is an icon name.
const ICON_FRAGMENT_PATTERNS = [
  /\bicon=("[^"]+"|{[^}]+})/g,
  /\bicon: ('[^']+')/g,
  /<Icon\s+name=("[^"]+"|{[^}]+})/g,
  /_ICONS = ({[^}]+})/g,
];
// Neither an object key nor the operand of a comparison.
const ICON_NAME_PATTERN = /(?<!=== )['"]([a-z][\w-]*)['"](?!:)/g;

test('every icon name exists in the icon font', () => {
  const sourceTexts = readSourceFiles();
  const iconNames = listMatches(
    ICON_FRAGMENT_PATTERNS.flatMap(pattern =>
      listMatches(sourceTexts, pattern),
    ),
    ICON_NAME_PATTERN,
  );
  expect(iconNames.length).toBeGreaterThan(100);
  expect(iconNames.filter(name => !(name in glyphMap))).toEqual([]);
});

test('every subcategory of the API has an appearance of its own', () => {
  const {Subcategory} = readOpenApiDocument().components.schemas;
  const defaultAppearance = getPlaceAppearance('zoo');
  expect(
    Subcategory.enum.filter(
      subcategory => getPlaceAppearance(subcategory) === defaultAppearance,
    ),
  ).toEqual([]);
});

test('every appearance names an existing gradient and scene', () => {
  const scenes = {...natureScenes, ...townScenes};
  expect(
    listPlaceAppearances().filter(
      ({gradient, scene}) =>
        !(gradient in categoryGradients) || (scene && !(scene in scenes)),
    ),
  ).toEqual([]);
});

test('the marker images are exactly those that the map can ask for', () => {
  const expectedNames = new Set([
    ...listPlaceAppearances().map(getPinImageName),
    ...CLUSTER_STEPS.map(getClusterImageName),
    ...['point', 'position', 'position-last-known', 'selection'],
  ]);
  expect(new Set(Object.keys(MARKER_IMAGES))).toEqual(expectedNames);
});

test.each([
  [2, 'cluster-2'],
  [19, 'cluster-10'],
  [5000, 'cluster-500'],
])('a cluster of %d places uses %s', (placeCount, expectedName) => {
  expect(getClusterImageName(placeCount)).toBe(expectedName);
});
