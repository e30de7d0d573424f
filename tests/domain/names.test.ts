import {
  formatMarkedName,
  getAvatarColorIndex,
  getNameKey,
  getShownName,
  getInitials,
} from '@/domain/names/shownName';
import { createSearchMatcher, normalizeForSearch } from '@/domain/text/search';

test.each([
  ['ana', 'A'],
  ['Ludwig van Beethoven', 'LB'],
  ['e\u0301va (Ñu)', 'ÉÑ'],
  ['𠮷田', '𠮷'],
  ['👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦'],
  ['Ana 🎉', 'A'],
  ['Ana · 2', 'A'],
  ['ß', 'ß'],
  [' ', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['Ana García', 'Anita', true, 'Anita'],
  ['Ana García', 'Anita', false, 'Ana García'],
  ['Ana García', null, true, 'Ana García'],
  ['', 'Anita', false, 'Anita'],
])(
  'fullName %j, nickname %j and showNickname %j show %j',
  (fullName, nickname, showNickname, expected) => {
    expect(getShownName({ fullName, nickname, showNickname })).toBe(expected);
  },
);

test('a name key ignores case, accents and spaces', () => {
  expect(getNameKey(' JOSÉ  Luis')).toBe(getNameKey('joseluis'));
});

test('a name key distinguishes Devanagari vowel signs', () => {
  expect(getNameKey('राम')).not.toBe(getNameKey('रीमा'));
});

test.each([
  [1, 'Ana'],
  [2, 'Ana · 2'],
])('name mark %i gives %j', (nameMark, expected) => {
  expect(formatMarkedName('Ana', nameMark)).toBe(expected);
});

test('eight marks of one name use all eight avatar colors', () => {
  const indexes = [1, 2, 3, 4, 5, 6, 7, 8].map((mark) =>
    getAvatarColorIndex('Ana', mark),
  );
  expect(indexes.sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

test.each([
  ['munoz JOSE', true],
  ['', true],
  ["o'bri", true],
  ['lukasz', true],
  ['jose ana', false],
])('the search query %j matches: %j', (query, expected) => {
  const text = normalizeForSearch('José Łukasz Muñoz O’Brien');
  expect(createSearchMatcher(query)(text)).toBe(expected);
});
