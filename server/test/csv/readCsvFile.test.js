import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {z} from 'zod';
import {createNumberCell} from '../../src/importers/csv/cells.js';
import {readCsvFile} from '../../src/importers/csv/readCsvFile.js';
import {createTemporaryDirectory} from '../support/createTemporaryDirectory.js';

const ROW_SCHEMA = z.object({
  name: z.string(),
  t_max: createNumberCell({min: -50, max: 50}),
  note: z.string().optional(),
});

const directory = createTemporaryDirectory();

async function readContent(content) {
  const filePath = path.join(directory, `${randomUUID()}.csv`);
  await writeFile(filePath, content);
  return readCsvFile(filePath, ROW_SCHEMA);
}

const EQUIVALENT_FORMS = {
  'a byte-order mark': '\ufeffname,t_max\nŽuta plaža,1.5',
  'CRLF line endings': 'name,t_max\r\nŽuta plaža,1.5\r\n',
  'CR line endings': 'name,t_max\rŽuta plaža,1.5\r',
  'semicolons and a decimal comma': 'name;t_max\nŽuta plaža;1,5',
  'a quoted decimal comma': 'name,t_max\nŽuta plaža,"1,5"',
  'tabs with an empty first cell': 'note\tname\tt_max\n\tŽuta plaža\t1,5',
  'header case and spaces': ' NAME , T max \nŽuta plaža,1.5',
  'another column order': 'tMax,name\n1.5,Žuta plaža',
  'blank rows': '\nname,t_max\n,\n\nŽuta plaža,1.5\n , \n',
  'a title with commas': 'Beaches, July, 2027;\n;\nname;t_max\nŽuta plaža;1,5',
  'a title that is a column name': 'Name\nname,t_max\nŽuta plaža,1.5',
  "Excel's sep line": 'sep=;\nname;t_max\nŽuta plaža;1,5',
  'empty columns with no name': ',name,t_max,\n,Žuta plaža,1.5,',
  'omitted trailing cells': 'name,t_max,note\nŽuta plaža,1.5',
  'a non-breaking space': 'name,t_max\nŽuta\u00a0plaža,1.5\u00a0',
  'decomposed accents': 'name,t_max\nŽuta plaža,1.5'.normalize('NFD'),
};
for (const [formName, content] of Object.entries(EQUIVALENT_FORMS)) {
  test(`reads a file with ${formName}`, async () => {
    assert.deepEqual(
      (await readContent(content)).map(row => row.values),
      [{name: 'Žuta plaža', t_max: 1.5}],
    );
  });
}

test('a quoted cell keeps delimiters, quotes and line breaks', async () => {
  const [row] = await readContent('name,t_max\n"a, ""b""\r\nc",1');
  assert.equal(row.values.name, 'a, "b"\nc');
});

test('a tab-separated cell may hold unescaped quotes', async () => {
  const [row] = await readContent('name\tt_max\nKafe "Luka"\t1');
  assert.equal(row.values.name, 'Kafe "Luka"');
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const rows = await readContent('Title\n\nname,t_max\n"a\nb",1\n\nc,2');
  assert.deepEqual(
    rows.map(row => row.rowNumber),
    [4, 6],
  );
});

const REFUSED_FORMS = {
  'a legacy encoding': [
    Buffer.from('t_max;name\n1;a\n2;caf\xe9', 'latin1'),
    /^Row 3, column 2: the file is not UTF-8/,
  ],
  'UTF-16': [
    Buffer.from('\ufeffname\tt_max\r\na\t1', 'utf16le'),
    /^Row 1, column 1: the file is not UTF-8/,
  ],
  'an unknown column': [
    'name,t_max,tmin\na,1,2',
    /^Row 1, column 3: unknown column "tmin"/,
  ],
  'a repeated column': ['name,t_max,Name\na,1,b', /^Row 1, column 3: .*twice/],
  'a missing column': ['name\na', /^Row 1: .*required columns: t_max/],
  'a value under no column name': [
    'name,t_max,\na,1,lost',
    /^Row 2, column 3: "lost" is in a column with no name/,
  ],
  'an unquoted decimal comma': [
    'name,t_max,note\na,1,5,',
    /^Row 2, column 4: .*decimal comma/,
  ],
  'an unclosed quote': [
    'name,t_max\na,1\n"b,2\nc,3',
    /^Row 3, column 1: a quote is unbalanced/,
  ],
  'an empty required cell': [
    'name,t_max\n,1',
    /^Row 2, column name: a value is required/,
  ],
  'a data row above the header': [
    'a,1\nname,t_max\nb,2',
    /^Row 1: this data row is above the header/,
  ],
  'no header': ['a,1\nb,2', /^No header .* name, t_max, note/],
  'no content': ['', /^No header/],
  'more than 50,000 rows': [
    `name,t_max${'\na,1'.repeat(50_000)}`,
    /more than 50000 rows/,
  ],
  'a line of more than 20,000 characters': [
    `name,t_max\n${','.repeat(20_001)}`,
    /^Line 2 has more than 20000 characters/,
  ],
  'more than 10 MB': [Buffer.alloc(10_000_001), /the limit is 10000000/],
};
for (const [formName, [content, message]] of Object.entries(REFUSED_FORMS)) {
  test(`refuses a file with ${formName}`, async () => {
    await assert.rejects(readContent(content), {name: 'InputError', message});
  });
}

test('one error lists 20 invalid rows and counts the rest', async () => {
  await assert.rejects(readContent(`name,t_max${'\na,hot'.repeat(25)}`), {
    message: /^(Row \d+, column t_max: "hot".*\n){20}More rows with errors: 5$/,
  });
});

test('a missing file is an input error', async () => {
  await assert.rejects(
    readCsvFile(path.join(directory, 'absent.csv'), ROW_SCHEMA),
    {name: 'InputError', message: /^Cannot read .*absent\.csv/},
  );
});
