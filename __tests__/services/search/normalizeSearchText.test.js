import {normalizeSearchText} from '../../../src/services/search/normalizeSearchText';

it.each([
  ['Đurđevića', 'Djurdjevica', 'Ђурђевића', 'Джурджевича', 'Dzhurdzhevicha'],
  ['Žabljak', 'Жабљак', 'Жабляк', 'Zhablyak'],
  ['Ulcinj', 'Улцињ', 'Ульцинь', "Ul'tsin"],
  ['Njeguši', 'Његуши', 'Негуши', 'Nyegushi'],
  ['Herceg', 'Херцег', 'Khertseg'],
  ['Rijeka', 'Риека', 'Река'],
  ['Чёрное', 'Черное', 'Chyornoye'],
  ['Stefan', 'Stephan', 'Стефан'],
  ['Bella', 'Белла', 'BELA'],
])('gives every spelling of %s one key', (...spellings) => {
  expect(new Set(spellings.map(normalizeSearchText)).size).toBe(1);
});

it('keeps repeated digits', () => {
  expect(normalizeSearchText('Route 66')).toBe('route 66');
});
