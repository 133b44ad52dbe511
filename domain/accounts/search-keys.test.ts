import { buildSearchKeys, getSearchKey } from './search-keys';

const KEYS = buildSearchKeys({
  names: ['Siobhán Łucja O’Neill-Bright', 'Copper Larder'],
  email: 'sio.kitchen@example.com',
  phone: '+447700900456',
});

test.each([
  'S',
  'siobhan',
  'SIOBHÁN',
  'luc',
  'o’nei',
  'oneill',
  'neill',
  'bri',
  'sio bri',
  'bright  siobhan',
  'Siobhán Łucja O’Neill-Bright',
  'larder',
  'sio.kit',
  'Sio.Kitchen@Exa',
  ' sio.kitchen@example.com\u200b',
  '07700 9',
  '+44 (0)7700 900456',
  '447700900456',
])('the search %j finds the person', (searchText) => {
  expect(KEYS).toContain(getSearchKey(searchText));
});

test.each(['han', 'siobhan smith', 'sio.kitchen@other.com', '07700 8'])(
  'the search %j does not find the person',
  (searchText) => {
    expect(KEYS).not.toContain(getSearchKey(searchText));
  },
);

test.each(['', '  ', '&'])('the search %j has no key', (searchText) => {
  expect(getSearchKey(searchText)).toBeNull();
});

test('keeps the keys of the longest names within Firestore’s 40,000 index entries', () => {
  const buildName = (letters) => [...letters].map((letter) => letter.repeat(12)).join(' ');

  const keys = buildSearchKeys({
    names: [buildName('abcdefg'), buildName('hijklmn')],
    email: `${buildName('opqrs').replaceAll(' ', '.')}@example.com`,
    phone: '+447700900456',
  });

  expect(keys.length).toBeLessThan(5000);
});
