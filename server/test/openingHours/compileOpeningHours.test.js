import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {test} from 'node:test';
import {compileOpeningHours} from '../../src/openingHours/compileOpeningHours.js';

function repeatDay(intervals, dayCount = 7) {
  return Array(dayCount).fill(intervals);
}

function compileInTimeZone(hoursText, timeZone) {
  const moduleUrl = new URL(
    '../../src/openingHours/compileOpeningHours.js',
    import.meta.url,
  );
  const script = `
    const {compileOpeningHours} = await import(process.argv[1]);
    console.log(JSON.stringify(compileOpeningHours(process.argv[2])));`;
  const args = [
    '--input-type=module',
    '--eval',
    script,
    moduleUrl.href,
    hoursText,
  ];
  return JSON.parse(
    execFileSync(process.execPath, args, {env: {TZ: timeZone}}),
  );
}

test('compiles weekly hours into one season', () => {
  assert.deepEqual(compileOpeningHours('Mo-Sa 08:00-21:00'), {
    seasons: [
      {
        start: '01-01',
        end: '12-31',
        days: [...repeatDay([[480, 1260]], 6), []],
      },
    ],
  });
});

test('keeps an overnight interval on the day it starts', () => {
  const [{days}] = compileOpeningHours('Fr 20:00-03:00').seasons;
  assert.deepEqual(days.slice(4, 6), [[[1200, 1620]], []]);
});

test('splits a season at the new year and omits the dates that the text omits', () => {
  assert.deepEqual(compileOpeningHours('Nov-Mar off').seasons, [
    {start: '01-01', end: '03-31', days: repeatDay([])},
    {start: '11-01', end: '12-31', days: repeatDay([])},
  ]);
});

test('gives holiday hours of their own', () => {
  const [season] = compileOpeningHours(
    'Mo-Fr 08:00-18:00; Su,PH 09:00-12:00',
  ).seasons;
  assert.deepEqual(season.holiday, [[540, 720]]);
});

test('has no holiday rule where holidays change nothing', () => {
  const [season] = compileOpeningHours('Mo-Su,PH 08:00-22:00').seasons;
  assert.equal('holiday' in season, false);
});

test('lists the hours after an open end as uncertain', () => {
  const [season] = compileOpeningHours('08:00-22:00+').uncertainSeasons;
  assert.deepEqual(season.days, repeatDay([[1320, 1800]]));
});

for (const [hoursText, canonicalText] of [
  ['Mon-Fri 9am-5pm', 'Mo-Fr 09:00-17:00'],
  ['Mo - Sa 7:30 - 21:30', 'Mo-Sa 07:30-21:30'],
  ['Mo-Fr 08:00-16:00 Sa 09:00-12:00', 'Mo-Fr 08:00-16:00; Sa 09:00-12:00'],
  ['Mo-Su 00:00-00:00', '24/7'],
]) {
  test(`reads ${hoursText} as ${canonicalText}`, () => {
    const expectedSchedule = compileOpeningHours(canonicalText);
    assert.notEqual(expectedSchedule, null);
    assert.deepEqual(compileOpeningHours(hoursText), expectedSchedule);
  });
}

for (const [description, hoursText] of [
  ['absent hours', null],
  ['prose', 'Drinks every day, food by booking'],
  ['a comment alone', '"seasonal"'],
  ['hours for one year', '2024 Mo-Fr 10:00-12:00'],
  ['a movable date', 'Mo-Fr 10:00-12:00; easter off'],
  ['a span that may be on the 12-hour clock', 'Mo-Fr 9:00-5:00'],
  ['a dangling comma', '24/7 Fr ,'],
  ['mistyped spans', 'Mo-Sa 07:00-07:00,21:00-21:00'],
  ['a run of separators', `${'; '.repeat(60)}x`],
]) {
  test(`returns null for ${description}`, () => {
    assert.equal(compileOpeningHours(hoursText), null);
  });
}

test("does not depend on the process's time zone", () => {
  const hoursText = 'Mo-Fr sunrise-sunset; May 15-Sep 15 Sa 20:00-03:00';
  const expectedSchedule = compileInTimeZone(hoursText, 'Europe/Podgorica');
  assert.deepEqual(
    compileInTimeZone(hoursText, 'Pacific/Auckland'),
    expectedSchedule,
  );
  assert.deepEqual(
    compileInTimeZone(hoursText, 'America/Los_Angeles'),
    expectedSchedule,
  );
});
