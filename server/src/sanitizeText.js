import {stripVTControlCharacters} from 'node:util';

const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_CHARACTER_PATTERN = /(?![\n\t])[\p{Cc}\p{Bidi_Control}]/gu;

/**
 * Makes untrusted text safe to store and to print: PostgreSQL rejects NUL, and a
 * terminal executes escape sequences. Line breaks and tabs are kept.
 */
export function sanitizeText(text) {
  return stripVTControlCharacters(text)
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .trim();
}

export function sanitizeLine(text) {
  return sanitizeText(text).replace(/\s+/g, ' ');
}
