import {readFile, stat} from 'node:fs/promises';
import {InputError} from '../../InputError.js';
import {mapRows, quoteValue, RowError} from './rowErrors.js';
import {findColumnName, parseCsvRecords} from './parseCsvRecords.js';

const MAX_FILE_SIZE_BYTES = 10_000_000;

async function readText(filePath) {
  const throwInputError = error => {
    throw new InputError(`Cannot read ${filePath}: ${error.message}`);
  };
  const {size} = await stat(filePath).catch(throwInputError);
  if (size > MAX_FILE_SIZE_BYTES) {
    throw new InputError(
      `${filePath} has ${size} bytes; the limit is ${MAX_FILE_SIZE_BYTES}. Split it into several files.`,
    );
  }
  return new TextDecoder().decode(
    await readFile(filePath).catch(throwInputError),
  );
}

/** Returns the column name of each header cell; an empty cell has none. */
function readHeader({rowNumber, cells}, rowSchema) {
  const knownNames = Object.keys(rowSchema.shape);
  const header = cells.map(cell => findColumnName(cell, knownNames));

  mapRows(cells.entries(), ([index, cell]) => {
    const position = {rowNumber, column: index + 1};
    if (cell && !header[index]) {
      const reason = `unknown column ${quoteValue(cell)}. The columns are: ${knownNames.join(', ')}`;
      throw new RowError({...position, reason});
    }
    if (cell && header.indexOf(header[index]) < index) {
      const reason = `${header[index]} appears twice in the header`;
      throw new RowError({...position, reason});
    }
  });

  const missingNames = knownNames.filter(
    name =>
      !header.includes(name) &&
      !rowSchema.shape[name].safeParse(undefined).success,
  );
  if (missingNames.length > 0) {
    const reason = `the header lacks required columns: ${missingNames.join(', ')}`;
    throw new RowError({rowNumber, reason});
  }
  return header;
}

function getCellsByColumn(cells, header) {
  return Object.fromEntries(
    cells.flatMap((cell, index) => (cell ? [[header[index], cell]] : [])),
  );
}

// Sorting a sheet together with its header moves data rows above it.
function assertIsTitle({rowNumber, cells}, header, rowSchema) {
  if (
    cells.filter(Boolean).length > 1 &&
    rowSchema.safeParse(getCellsByColumn(cells, header)).success
  ) {
    const reason = 'this data row is above the header. Move it below.';
    throw new RowError({rowNumber, reason});
  }
}

function readRow({rowNumber, cells}, header, rowSchema) {
  if (cells.length > header.length) {
    throw new RowError({
      rowNumber,
      column: header.length + 1,
      reason: `the row has ${cells.length} cells and the header has ${header.length}. Enclose in quotes any cell that contains the delimiter, such as a decimal comma.`,
    });
  }
  const unnamedIndex = cells.findIndex((cell, index) => cell && !header[index]);
  if (unnamedIndex !== -1) {
    throw new RowError({
      rowNumber,
      column: unnamedIndex + 1,
      reason: `${quoteValue(cells[unnamedIndex])} is in a column with no name`,
    });
  }

  const cellsByColumn = getCellsByColumn(cells, header);
  const {data, error} = rowSchema.safeParse(cellsByColumn);
  if (error) {
    const [{path, message}] = error.issues;
    const cell = cellsByColumn[path[0]];
    const reason = cell
      ? `${quoteValue(cell)}: ${message}`
      : 'a value is required';
    throw new RowError({rowNumber, column: path[0], reason});
  }
  return {rowNumber, values: data};
}

/**
 * Reads a UTF-8 CSV file as a spreadsheet saves it.
 *
 * `rowSchema` is a zod object with one key per column. It receives trimmed
 * strings, and `undefined` for an empty cell. A column that the schema lacks is
 * an error. Every error is an `InputError` that names the row and the column.
 *
 * @returns {Promise<{rowNumber: number, values: object}[]>}
 */
export async function readCsvFile(filePath, rowSchema) {
  const {titleRecords, headerRecord, dataRecords} = parseCsvRecords(
    await readText(filePath),
    Object.keys(rowSchema.shape),
  );
  const header = readHeader(headerRecord, rowSchema);
  mapRows(titleRecords, record => assertIsTitle(record, header, rowSchema));
  return mapRows(dataRecords, record => readRow(record, header, rowSchema));
}
