import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildNode, createImportFixture} from './importHelpers.js';

const {importPlaces} = await createImportFixture();

for (const [tags, expectedKind] of [
  [{amenity: 'pub', name: 'Sidro'}, 'food/bar'],
  [{amenity: 'atm'}, 'atm/atm'],
  [{amenity: 'bank', name: 'Galeb banka'}, 'exchange/bank'],
  [{amenity: 'bureau_de_change'}, 'exchange/exchange_office'],
  [{amenity: 'payment_terminal'}, 'payment_terminal/payment_terminal'],
  [{healthcare: 'pharmacy'}, 'pharmacy/pharmacy'],
  [{internet_access: 'wlan'}, 'wifi/hotspot'],
  [{amenity: 'library'}, 'wifi/library'],
  [{amenity: 'hospital', name: 'Dom zdravlja Luka'}, 'other/clinic'],
  [{amenity: 'hospital', name: 'Opšta bolnica Luka'}, 'other/hospital'],
  [{amenity: 'hospital', name: 'Hitna pomoć'}, 'other/hospital'],
  [
    {amenity: 'hospital', name: 'Institut Galeb', emergency: 'yes'},
    'other/clinic',
  ],
  [{amenity: 'hospital', name: 'Specijalna bolnica Brdo'}, 'other/clinic'],
  [
    {
      amenity: 'hospital',
      name: 'Bolnica Brdo',
      'healthcare:speciality': 'psychiatry',
    },
    'other/clinic',
  ],
  [{building: 'hospital', name: 'Opšta bolnica Luka'}, 'other/hospital'],
  [{amenity: 'hospital'}, 'other/clinic'],
  [{amenity: 'hospital', emergency: 'yes'}, 'other/hospital'],
  [{railway: 'halt', name: 'Brdo'}, 'other/train_station'],
  [{amenity: 'place_of_worship', name: 'Manastir Brdo'}, 'sight/monastery'],
  [
    {amenity: 'place_of_worship', religion: 'muslim', name: 'Brdo'},
    'sight/mosque',
  ],
  [{tourism: 'attraction', name: 'Galebov most'}, 'sight/bridge'],
]) {
  test(`imports ${JSON.stringify(tags)} as ${expectedKind}`, async () => {
    const [place] = await importPlaces({nodes: [buildNode(100, tags)]});
    assert.equal(`${place.category}/${place.subcategory}`, expectedKind);
  });
}

for (const [description, tags] of [
  [
    'a hotel with Wi-Fi',
    {tourism: 'hotel', name: 'Galeb', internet_access: 'wlan'},
  ],
  ['unnamed ruins', {historic: 'ruins'}],
  [
    'a plaque',
    {historic: 'memorial', memorial: 'plaque', name: 'Spomenik Galebu'},
  ],
  ['an unnamed viewpoint', {tourism: 'viewpoint'}],
  ['a free unnamed car park', {amenity: 'parking'}],
  ['private toilets', {amenity: 'toilets', access: 'private'}],
  ['a disused fuel station', {amenity: 'fuel', disused: 'yes'}],
  [
    "a visitor's bookmark",
    {tourism: 'attraction', 'name:en': 'the trail is overgrown'},
  ],
  ['a museum named only by its kind', {tourism: 'museum', name: 'Muzej'}],
  ['an unnamed beach', {natural: 'beach'}],
  ['a viewpoint named by a remark', {tourism: 'viewpoint', name: 'Lake view'}],
  [
    'an attraction whose name does not say what it is',
    {tourism: 'attraction', name: 'Galeb'},
  ],
  [
    'a bust',
    {historic: 'memorial', memorial: 'bust', name: 'Galeb', 'name:ru': 'Галеб'},
  ],
  ['a laundry tagged as a pharmacy', {amenity: 'pharmacy', shop: 'laundry'}],
  ['a laboratory', {amenity: 'clinic', name: 'Laboratorija Galeb'}],
  ['a border post', {amenity: 'police', name: 'Granični prelaz Brdo'}],
  ['municipal inspectors', {amenity: 'police', name: 'Komunalna policija'}],
  [
    'a bus stop tagged as a station',
    {amenity: 'bus_station', highway: 'bus_stop', name: 'Brdo'},
  ],
  ['an unnamed jetty', {amenity: 'ferry_terminal'}],
  ['drinking water', {amenity: 'drinking_water', name: 'Česma'}],
]) {
  test(`leaves out ${description}`, async () => {
    assert.deepEqual(await importPlaces({nodes: [buildNode(100, tags)]}), []);
  });
}
