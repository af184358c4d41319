import { countCharacters, createSearchKey, truncateText } from '../text';

describe('countCharacters', () => {
  it.each([
    ['ignores surrounding white space', ' Lions\u00a0\n', 5],
    ['counts a decomposed accent with its letter', 'Zoe\u0308', 3],
    ['counts a surrogate pair once', '🦁🦁', 2],
  ])('%s', (_description, text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });
});

it('truncateText does not split a surrogate pair', () => {
  expect(truncateText('a🦁🦁', 2)).toBe('a🦁');
});

it.each([
  ['ZOË  Martin', 'zoe martin'],
  ['Bodø/Glimt', 'bodo/glimt'],
  ['ŁKS Łódź', 'lks lodz'],
  ['İstanbul', 'istanbul'],
  ['St Mary’s', "st mary's"],
  ['Динамо', 'динамо'],
])('createSearchKey maps %s to %s', (text, expected) => {
  expect(createSearchKey(text)).toBe(expected);
});
