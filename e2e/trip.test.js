// A week's trip, in Russian, on a phone set to Moscow time. The steps share one phone and run in order.
const assert = require('node:assert/strict');
const {mkdtemp, rm, writeFile} = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const {test} = require('node:test');
const {parseDistanceKm} = require('./support/parseDistanceKm');
const {setUpTestStack} = require('./support/setUpTestStack');
const {
  addDays,
  getLocalTime,
  getWeekdayIndex,
} = require('../src/services/time/localTime');

// The server dates its forecast by the real clock, so the trip is in the current week.
const TODAY = getLocalTime(Date.now()).date;
const SUNDAY = addDays(TODAY, 6 - getWeekdayIndex(TODAY));
const SATURDAY = addDays(SUNDAY, -1);
const NOTE_TEXT = 'Выехать до семи, взять платок';

const stack = setUpTestStack(() => ({
  guideDataDirectory: process.env.GUIDE_DATA_DIRECTORY,
}));

async function publishNewExchangeOffice() {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'putokaz-trip-'));
  const filePath = path.join(directory, 'places.csv');
  await writeFile(
    filePath,
    'id,subcategory,name_local,name_en,name_ru,lat,lon\n' +
      'putokaz-glass-florin,exchange_office,Stakleni Florin,Glass Florin,Стеклянный флорин,43.155,19.122\n',
  );
  await stack.runServerCommand('import:csv', 'places', filePath);
  await stack.runServerCommand('publish:guide');
  await rm(directory, {recursive: true});
}

async function showOpenPlaces(app) {
  await app.press('Фильтры');
  await app.press('Открыто сейчас', 'switch');
  await app.press('Показать');
  await app.findControl('button', 'Убрать фильтр: Открыто сейчас').waitFor();
  return app.listRowTexts();
}

test('a week in Montenegro', async t => {
  const app = await stack.openApp({
    language: 'ru',
    isoTime: new Date().toISOString(),
    controls: {position: 'moscow'},
  });

  await t.test('at home: download everything and plan near Kotor', async () => {
    const forecastResponse = app.page.waitForResponse('**/forecasts', {
      timeout: 0,
    });
    await app.completeSetup({withMaps: true});
    await forecastResponse;
    await app.press(/Вы не в Черногории/, 'link');
    await app.press('Котор', 'radio');

    await app.findControl('button', /Рядом с городом Котор/).waitFor();
    assert.ok(parseDistanceKm((await app.listRowTexts())[0]) < 1);
  });

  await t.test('at home: save Ostrog with a note', async () => {
    await app.searchFor('острог');
    await app.openPlace('Монастырь Острог');
    await app.press('Добавить в избранное');
    await app.press('Заметка');
    await app.findControl('textbox', 'Текст заметки').fill(NOTE_TEXT);
    await app.press('Сохранить');

    await app.findControl('button', new RegExp(NOTE_TEXT)).waitFor();
    assert.ok(
      await app.findControl('button', 'Убрать из избранного').isVisible(),
    );
  });

  await t.test(
    'in Tivat with no network: the nearest ATM is one tap from launch',
    async () => {
      await app.setControls({network: 'none', position: 'tivatAirport'});
      await app.setTime(`${SATURDAY}T12:00:00Z`);
      await app.restart();
      await app.findControl('button', /Рядом с вами/).waitFor();

      await app.press(/^Ближайший банкомат/);

      assert.ok(
        parseDistanceKm(await app.findText(/км [СЮВЗ]+$/).innerText()) < 5,
      );
    },
  );

  await t.test('in Tivat: the ATM is shown on the downloaded map', async () => {
    await app.press('На карте');

    await app.page.locator('img[data-tile*="/"]').first().waitFor();
    assert.match((await app.listRowTexts())[0], /Банкомат/);
  });

  await t.test('in Kotor: find somewhere open for dinner', async () => {
    await app.setControls({position: 'kotor'});
    await app.setTime(`${SATURDAY}T18:00:00Z`);
    await app.openTab('explore');
    await app.selectChip('food');

    const [nearestRowText] = await showOpenPlaces(app);

    assert.match(nearestRowText, /Котор\n(Открыто|Закроется)/);
  });

  await t.test('in Budva: find a pharmacy that is open on Sunday', async () => {
    await app.setControls({position: 'budva'});
    await app.setTime(`${SUNDAY}T09:00:00Z`);
    await app.searchFor('аптека в Будве');
    await app.findControl('button', 'Сортировка: По совпадению').waitFor();

    const [firstRowText] = await showOpenPlaces(app);

    assert.match(firstRowText, /Аптека\s·\sБудва\nОткрыто/);
  });

  await t.test(
    'at Ostrog: the saved page has the note and the dress code',
    async () => {
      await app.setControls({position: 'ostrog'});
      await app.openTab('saved');
      await app
        .findByTestId('favourite-row')
        .getByText('Монастырь Острог')
        .click();

      await app.findText(/Плечи и колени/).waitFor();
      assert.ok(await app.findText(NOTE_TEXT).isVisible());
      await app.goBack();
    },
  );

  await t.test(
    'in Žabljak: its weather is there without ever having been opened',
    async () => {
      await app.setControls({position: 'zabljak'});
      await app.openTab('weather');

      await app.findControl('button', /Жабляк/).waitFor();
      assert.match((await app.listRowTexts('forecast-day'))[0], /^Сегодня/);
    },
  );

  await t.test(
    'on hotel Wi-Fi: the guide updates and the note stays',
    async () => {
      await publishNewExchangeOffice();
      await app.setControls({network: 'wifi'});
      await app.restart();
      await app.press(/Вышла новая версия/, 'link');
      await app.download(['guide'], 'downloads.update');
      await app.goBack();

      await app.searchFor('обменник');
      await app.findText('Стеклянный флорин').waitFor();
      await app.openTab('saved');
      await app.findText(NOTE_TEXT).waitFor();
      assert.deepEqual(app.pageErrors, []);
    },
  );
});
