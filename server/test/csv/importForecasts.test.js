import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCsvFixture} from '../support/createCsvFixture.js';

const HEADER = 'town_id;date;t_max;t_min;weather_code;precip_prob';

test('a row may have a town name and units', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'forecasts');
  await importLines(HEADER, 'Žabljak;14.01.2027;-1,5 °C;-9°;71;80%');
  assert.deepEqual(await selectRows('SELECT * FROM forecasts'), [
    ['zabljak', '2027-01-14', -1.5, -9, 71, 80],
  ]);
});

test('a later row replaces the one of its town and date', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'forecasts');
  await importLines(HEADER, 'kotor;14.07.2027;30;20;0;0');
  await importLines(HEADER, 'kotor;14.07.2027;31;20;0;0');
  assert.deepEqual(await selectRows('SELECT t_max FROM forecasts'), [[31]]);
});

test('concurrent imports of one file both succeed', async t => {
  const {importLines, selectRows} = await createCsvFixture(t, 'forecasts');
  await Promise.all([
    importLines(HEADER, 'kotor;14.07.2027;30;20;0;0'),
    importLines(HEADER, 'kotor;14.07.2027;30;20;0;0'),
  ]);
  assert.deepEqual(await selectRows('SELECT t_max FROM forecasts'), [[30]]);
});

test('a minimum above the maximum is refused', async t => {
  const {importLines} = await createCsvFixture(t, 'forecasts');
  await assert.rejects(importLines(HEADER, 'kotor;14.07.2027;20;30;0;0'), {
    message: /^Row 2, column t_min: 30 is above t_max 20/,
  });
});

test('a town with no climate normals is refused', async t => {
  const {importLines} = await createCsvFixture(t, 'forecasts');
  await assert.rejects(importLines(HEADER, 'dobrota;14.07.2027;30;20;0;0'), {
    message: /^Row 2, column town_id: dobrota has no climate normals/,
  });
});

test('a name that two towns share is refused', async t => {
  const {importLines, pool} = await createCsvFixture(t, 'forecasts');
  await pool.query(`UPDATE towns SET name_ru = 'Котор' WHERE id = 'dobrota'`);
  await assert.rejects(importLines(HEADER, 'Котор;14.07.2027;30;20;0;0'), {
    message: /is ambiguous; write dobrota or kotor/,
  });
});
