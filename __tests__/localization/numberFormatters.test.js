import {createTestLocale} from '../support/createTestLocale';

const en = createTestLocale('en');
const ru = createTestLocale('ru');

const replaceNoBreakSpaces = text => text.replaceAll('\u00a0', ' ');

test.each([
  [0, '< 0.1 km', '< 0,1 км'],
  [0.049, '< 0.1 km', '< 0,1 км'],
  [0.05, '0.1 km', '0,1 км'],
  [1, '1.0 km', '1,0 км'],
  [9.94, '9.9 km', '9,9 км'],
  [9.96, '10 km', '10 км'],
  [10.4, '10 km', '10 км'],
  [10.5, '11 km', '11 км'],
])('%d km is "%s" and "%s"', (distanceKm, ...expectedTexts) => {
  const texts = [en, ru].map(locale => locale.formatDistance(distanceKm));
  expect(texts.map(replaceNoBreakSpaces)).toEqual(expectedTexts);
});

test('a number and its unit stay on one line', () => {
  expect(en.formatDistance(12)).toBe('12\u00a0km');
});

test.each([
  [0.07, '< 0.1 mi', '< 0,1 мили'],
  [4.52, '2.8 mi', '2,8 мили'],
  [15, '9.3 mi', '9,3 мили'],
  [16.1, '10 mi', '10 миль'],
  [33.8, '21 mi', '21 миля'],
  [35.4, '22 mi', '22 мили'],
])('%d km in miles is "%s" and "%s"', (distanceKm, ...expectedTexts) => {
  const texts = ['en', 'ru'].map(language =>
    createTestLocale(language, 'mi').formatDistance(distanceKm),
  );
  expect(texts.map(replaceNoBreakSpaces)).toEqual(expectedTexts);
});

test.each([
  [0, '0 KB', '0 КБ'],
  [1, '1 KB', '1 КБ'],
  [640400, '640 KB', '640 КБ'],
  [17.46e6, '17.5 MB', '17,5 МБ'],
  [120.4e6, '120 MB', '120 МБ'],
  [2.5e9, '2.5 GB', '2,5 ГБ'],
])('%d bytes are "%s" and "%s"', (sizeBytes, ...expectedTexts) => {
  const texts = [en, ru].map(locale => locale.formatSize(sizeBytes));
  expect(texts.map(replaceNoBreakSpaces)).toEqual(expectedTexts);
});

test('a rating has one decimal, with a comma in Russian', () => {
  expect([en.formatRating(9), ru.formatRating(8.46)]).toEqual(['9.0', '8,5']);
});

test.each([
  [30.6, '31°'],
  [-7.2, '−7°'],
  [-0.3, '0°'],
])('%d °C is "%s"', (celsius, expectedText) => {
  expect(en.formatTemperature(celsius)).toBe(expectedText);
});

test('coordinates keep a decimal point in Russian', () => {
  expect(ru.formatCoordinates({lat: 42.4247, lon: 18.771234})).toBe(
    '42.42470, 18.77123',
  );
});
