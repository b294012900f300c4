import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {buildNames} from '../../src/importers/osm/names/buildNames.js';
import {listAliases} from '../../src/importers/osm/names/listAliases.js';

function testNames(cases) {
  for (const [subcategory, tags, expectedNames] of cases) {
    test(`${JSON.stringify(tags)} is ${expectedNames}`, () => {
      const {ru, en, local} = buildNames(tags, subcategory);
      assert.equal([ru, en, local].join(' | '), expectedNames);
    });
  }
}

describe('a settlement is transcribed', () => {
  // prettier-ignore
  testNames([
    ['settlement', {name: 'Đurđevići'}, 'Джурджевичи | Đurđevići | Đurđevići'],
    ['settlement', {name: 'Bijelo Polje'}, 'Биело-Поле | Bijelo Polje | Bijelo Polje'],
    ['settlement', {name: 'Његуши'}, 'Негуши | Njeguši | Njeguši'],
    ['settlement', {name: 'Ulcinj - Ulqin'}, 'Улцинь | Ulcinj | Ulcinj'],
    ['settlement', {name: 'Šas - Shas', 'name:sq': 'Shas'}, 'Шас | Šas | Šas'],
    ['settlement', {name: 'Кусиде / Kuside'}, 'Кусиде | Kuside | Kuside'],
    ['settlement', {name: 'Duklja', 'name:ru': 'Дукља'}, 'Дукля | Duklja | Duklja'],
  ]);
});

describe("a sight's generic word is translated", () => {
  // prettier-ignore
  testNames([
    ['monastery', {name: 'Манастир Острог'}, 'Монастырь Острог | Ostrog Monastery | Manastir Ostrog'],
    ['monastery', {name: 'Pivski manastir'}, 'Пивский монастырь | Pivski Monastery | Pivski manastir'],
    ['church', {name: 'Crkva sv.Nikole'}, 'Церковь Святого Николая | Church of St Nicholas | Crkva sv. Nikole'],
    ['church', {name: 'Sveta Petka'}, 'Церковь Святой Параскевы | Church of St Paraskeva | Sveta Petka'],
    ['church', {name: 'Crkva Svete Trojice'}, 'Церковь Святой Троицы | Church of the Holy Trinity | Crkva Svete Trojice'],
    ['mosque', {name: 'Xhamia e Lamit'}, 'Мечеть Ламит | Lamit Mosque | Xhamia e Lamit'],
    ['lake', {name: 'Crno jezero'}, 'Чёрное озеро | Black Lake | Crno jezero'],
    ['cave', {name: 'Titova pećina'}, 'Титова пещера | Titova Cave | Titova pećina'],
    ['beach', {name: 'Kamenovo'}, 'Пляж Каменово | Kamenovo Beach | Kamenovo'],
    ['beach', {name: 'Bajova kula'}, 'Пляж Байова кула | Bajova kula Beach | Bajova kula'],
    ['beach', {name: 'Aquarius White'}, 'Пляж «Aquarius White» | Aquarius White | Aquarius White'],
    ['bus_station', {name: 'Autobuska stanica Herceg Novi'}, 'Автовокзал Херцег-Нови | Herceg Novi Bus Station | Autobuska stanica Herceg Novi'],
  ]);
});

describe('a dedication is translated by rule', () => {
  // prettier-ignore
  testNames([
    ['church', {name: 'Sveti Luka'}, 'Церковь Святого Луки | Church of St Luke | Sveti Luka'],
    ['church', {name: 'Sveti Ilija', 'name:en': 'St. Ilija'}, 'Церковь Святого Илии | Church of St Elijah | Sveti Ilija'],
    ['palace', {name: 'Kuća Svetog Petra'}, 'Дом Святого Петра | House of St Peter | Kuća Svetog Petra'],
  ]);
});

describe('an English name is never half-translated', () => {
  // prettier-ignore
  testNames([
    ['palace', {name: 'Dvorac kralja Nikole'}, 'Дворец короля Николы | Palace of King Nikola | Dvorac kralja Nikole'],
    ['landmark', {name: 'Bunar kneza Vladimira'}, 'Колодец князя Владимира | Bunar kneza Vladimira | Bunar kneza Vladimira'],
    ['park', {name: 'Park Ivana Galebovića'}, 'Парк Ивана Галебовича | Park Ivana Galebovića | Park Ivana Galebovića'],
    ['landmark', {name: 'Mlin Galebovića'}, 'Мельница Галебовича | Galebović Mill | Mlin Galebovića'],
    ['island', {name: 'Trnovačko ostrvo', 'name:en': "Trnovačko's island"}, 'Трновачский остров | Trnovačko Island | Trnovačko ostrvo'],
  ]);
});

describe('a tagged translation is used only when it is a name in its language', () => {
  // prettier-ignore
  testNames([
    ['beach', {name: 'Plaža Jaz', 'name:ru': 'Пляж Язь', 'name:en': 'Jaz Sands'}, 'Пляж Язь | Jaz Sands | Plaža Jaz'],
    ['beach', {name: 'Plaža Jaz', 'name:ru': 'Jaz beach'}, 'Пляж Яз | Jaz Beach | Plaža Jaz'],
    ['beach', {name: 'Plaža Jaz', 'name:ru': 'пляж с песком'}, 'Пляж Яз | Jaz Beach | Plaža Jaz'],
    ['beach', {name: 'Slovenska plaža', 'name:ru': 'Словацкий пляж'}, 'Словенский пляж | Slovenska Beach | Slovenska plaža'],
    ['beach', {name: 'Plaža Jaz', 'name:en': 'Пляж'}, 'Пляж Яз | Jaz Beach | Plaža Jaz'],
  ]);
});

describe('a business is named as on its sign', () => {
  // prettier-ignore
  testNames([
    ['restaurant', {name: 'Konoba "Galeb"', 'name:ru': 'Чайка'}, 'Konoba Galeb | Konoba Galeb | Konoba Galeb'],
    ['restaurant', {name: 'КОНОБА ЉУТА'}, 'Konoba Ljuta | Konoba Ljuta | Konoba Ljuta'],
    ['supermarket', {name: 'IDEA'}, 'IDEA | IDEA | IDEA'],
    ['cafe', {'name:ru': 'Остров'}, 'Остров | Ostrov | Ostrov'],
  ]);
});

describe('an unnamed place is named by kind and operator', () => {
  // prettier-ignore
  testNames([
    ['atm', {operator: 'ERSTE banka'}, 'Банкомат Erste Bank | ATM Erste Bank | Bankomat Erste Bank'],
    ['atm', {name: 'ATM Bankomat'}, 'Банкомат | ATM | Bankomat'],
    ['atm', {operator: 'Kućice za pse i mačke'}, 'Банкомат | ATM | Bankomat'],
    ['fuel', {brand: 'EKO'}, 'АЗС EKO | Petrol station EKO | Benzinska pumpa EKO'],
    ['pharmacy', {name: 'apoteka'}, 'Аптека | Pharmacy | Apoteka'],
  ]);
});

test('aliases are the names that the three displayed ones lack', () => {
  const tags = {
    name: 'Šas - Shas',
    'name:sr': 'Шас',
    alt_name: 'Svač;Sas',
    old_name: 'Suacia',
  };
  assert.deepEqual(listAliases([tags], {ru: 'Шас', en: 'Šas', local: 'Šas'}), [
    'Shas',
    'Svač',
    'Suacia',
  ]);
});
