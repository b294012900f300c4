import {z} from 'zod';
import {PLACE_ID_FORMAT, SLUG_FORMAT} from '../../idFormats.js';
import {sanitizeLine} from '../../sanitizeText.js';

// No column holds a number of 1,000 or more, so a separator is always decimal.
const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const TRUE_WORDS = ['yes', 'y', 'true', '1', 'да', 'истина', 'da'];
const FALSE_WORDS = ['no', 'n', 'false', '0', 'нет', 'ложь', 'ne'];
const MAX_URL_LENGTH = 500;

export function rejectCell(context, message) {
  context.addIssue(message);
  return z.NEVER;
}

/** A one-line cell that `parseText(text, context)` converts, or refuses with `rejectCell`. */
export function createParsedCell(parseText) {
  return z
    .string()
    .transform((text, context) => parseText(sanitizeLine(text), context));
}

export function createTextCell(maxLength) {
  return z.string().max(maxLength, `expected at most ${maxLength} characters`);
}

export function createLineCell(maxLength) {
  return createParsedCell(text => text).pipe(createTextCell(maxLength));
}

/** `unitPattern` matches a unit that may follow the number. */
export function createNumberCell({min, max, isInteger, unitPattern = ''}) {
  const expected = isInteger ? 'an integer' : 'a number';
  return createParsedCell((text, context) => {
    const digits = text.replace(unitPattern, '').replace('\u2212', '-');
    const value = DECIMAL_PATTERN.test(digits)
      ? Number(digits.replace(',', '.'))
      : NaN;
    return value >= min &&
      value <= max &&
      (!isInteger || Number.isInteger(value))
      ? value
      : rejectCell(context, `expected ${expected} from ${min} to ${max}`);
  });
}

/** Accepts `Exchange office` for `exchange_office`. */
export function createEnumCell(values) {
  return createParsedCell(text =>
    text.toLowerCase().replace(/[ -]/g, '_'),
  ).pipe(z.enum(values, `expected one of ${values.join(', ')}`));
}

function createIdCell({pattern, maxLength, message}) {
  return createParsedCell(text => text.toLowerCase()).pipe(
    createTextCell(maxLength).regex(pattern, message),
  );
}

export const slugCell = createIdCell({
  ...SLUG_FORMAT,
  message: 'expected Latin letters, digits and hyphens, such as summer-2027',
});

export const placeIdCell = createIdCell(PLACE_ID_FORMAT);

export const booleanCell = createParsedCell((text, context) => {
  const word = text.toLowerCase();
  return TRUE_WORDS.includes(word) || FALSE_WORDS.includes(word)
    ? TRUE_WORDS.includes(word)
    : rejectCell(context, 'expected yes or no');
});

export const priceLevelCell = createNumberCell({
  min: 1,
  max: 4,
  isInteger: true,
});

/** `schemes` are names such as `https`. Yields the normalised URL. */
export function createUrlCell(schemes) {
  const prefixes = schemes.map(scheme => `${scheme}://`);
  return createParsedCell((text, context) => {
    const url = /\s/.test(text) ? null : URL.parse(text);
    return prefixes.some(prefix => url?.href.startsWith(prefix)) &&
      !url.username
      ? url.href
      : rejectCell(
          context,
          `expected an address that starts with ${prefixes.join(' or ')}`,
        );
  }).pipe(createTextCell(MAX_URL_LENGTH));
}
