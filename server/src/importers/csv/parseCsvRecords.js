import {CsvError, parse} from 'csv-parse/sync';
import {InputError} from '../../InputError.js';
import {sanitizeText} from '../../sanitizeText.js';
import {RowError} from './rowErrors.js';

const MAX_ROW_COUNT = 50_000;
const MAX_LINE_LENGTH = 20_000;
const MAX_HEADER_ROW_NUMBER = 20;
const DELIMITERS = [',', ';', '\t'];
// UTF-8 decoding yields U+FFFD for an invalid byte, and NUL for UTF-16 text.
const UNDECODED_PATTERN = /[\uFFFD\0]/;

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
  to: MAX_ROW_COUNT + 1,
};
// For a look at text that may be malformed: these options never throw.
const LENIENT_PARSER_OPTIONS = {
  ...PARSER_OPTIONS,
  relax_quotes: true,
  skip_records_with_error: true,
};

/** Returns the name in `columnNames` that `cell` spells, ignoring case, spaces and punctuation. */
export function findColumnName(cell, columnNames) {
  const normalizeName = name => name.toLowerCase().replace(/[^\p{L}\d]/gu, '');
  return columnNames.find(name => normalizeName(name) === normalizeName(cell));
}

/** The header is the first row, under any delimiter, with the most known column names. */
function findHeader(text, columnNames) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parse(text, {
      ...LENIENT_PARSER_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
    }).map((cells, headerIndex) => ({
      delimiter,
      headerIndex,
      matchCount: cells.filter(cell => findColumnName(cell, columnNames))
        .length,
    })),
  );
  return candidates.reduce(
    (best, candidate) =>
      candidate.matchCount > best.matchCount ? candidate : best,
    {delimiter: DELIMITERS[0], headerIndex: -1, matchCount: 0},
  );
}

function assertShortLines(text) {
  const lineIndex = text
    .split(/\r\n?|\n/)
    .findIndex(line => line.length > MAX_LINE_LENGTH);
  if (lineIndex !== -1) {
    throw new InputError(
      `Line ${lineIndex + 1} has more than ${MAX_LINE_LENGTH} characters`,
    );
  }
}

function assertDecoded(text, delimiter) {
  if (!UNDECODED_PATTERN.test(text)) {
    return;
  }
  const isUndecoded = cell => UNDECODED_PATTERN.test(cell);
  const records = parse(text, {...LENIENT_PARSER_OPTIONS, delimiter});
  const rowIndex = Math.max(
    records.findIndex(cells => cells.some(isUndecoded)),
    0,
  );
  throw new RowError({
    rowNumber: rowIndex + 1,
    column: records[rowIndex]?.findIndex(isUndecoded) + 1,
    reason: 'the file is not UTF-8 text. Save it as "CSV UTF-8".',
  });
}

// Cells that look the same must be equal, because row ids are derived from them.
function normalizeCell(cell) {
  return sanitizeText(cell)
    .normalize()
    .replace(/\p{Zs}/gu, ' ');
}

function parseStrictly(text, delimiter) {
  try {
    // Google Sheets does not escape quotes in tab-separated files.
    const options = {delimiter, relax_quotes: delimiter === '\t'};
    return parse(text, {...PARSER_OPTIONS, ...options});
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw new RowError({
      rowNumber: error.records + 1,
      column: error.index + 1,
      reason:
        'a quote is unbalanced. Enclose the cell in quotes and double each quote inside it.',
    });
  }
}

/**
 * Splits `text` into `{rowNumber, cells}` records, numbered as a spreadsheet shows them.
 *
 * @returns {{titleRecords: object[], headerRecord: object, dataRecords: object[]}}
 */
export function parseCsvRecords(text, columnNames) {
  assertShortLines(text);
  const {delimiter, headerIndex} = findHeader(text, columnNames);
  assertDecoded(text, delimiter);
  const records = parseStrictly(text, delimiter).map((cells, index) => ({
    rowNumber: index + 1,
    cells: cells.map(normalizeCell),
  }));
  if (headerIndex === -1) {
    throw new InputError(
      `No header in the first ${MAX_HEADER_ROW_NUMBER} rows. Expected column names separated by commas, semicolons or tabs: ${columnNames.join(', ')}`,
    );
  }
  if (records.length > MAX_ROW_COUNT) {
    throw new InputError(
      `The file has more than ${MAX_ROW_COUNT} rows. Split it into several files.`,
    );
  }
  return {
    titleRecords: records.slice(0, headerIndex),
    headerRecord: records[headerIndex],
    dataRecords: records
      .slice(headerIndex + 1)
      .filter(({cells}) => cells.some(Boolean)),
  };
}
