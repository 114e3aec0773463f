import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { foldForSearch, sameNameKey, tidyText } from '../../src/input';
import { anyRetyping, check, jumbleOf } from './support';

const finds = (query, name) => foldForSearch(name).includes(foldForSearch(query));

const FOUND = [
  ['creme', 'Crème fraîche'],
  ['WEISSWURST', 'Weißwurst'],
  ['jalapeno', 'Jalapeños'],
  ['oeuf', 'Œufs'],
  ['maslo', 'MASŁO'],
  ['zolty ser', ' Żółty \u00a0 ser'],
  ['icim', 'İçım'],
  ["d'olive", 'Huile d’olive'],
  ['мясо', 'Мʼясо'],
  ['ЙОГУРТ', 'йогурт'.normalize('NFD')],
  ['ぱん', '食パン'],
  ['ﾖｰｸﾞﾙﾄ', 'ヨーグルト'],
  ['b12', 'Ｂ１２'],
  ['500', 'चावल ५००'],
  ['प्याज', 'प्या\u095b'],
];
const NOT_FOUND = [
  ['दाल', 'दिल'],
  ['कल', 'कुल'],
  ['はん', 'パン'],
  ['カ', 'ガ'],
  ['и', 'й'],
  ['і', 'ї'],
];

test('search ignores case, accents and width', () => {
  for (const [query, name] of FOUND) assert.ok(finds(query, name), query);
});

test('search keeps apart the letters that a language keeps apart', () => {
  for (const [query, name] of NOT_FOUND) assert.ok(!finds(query, name), query);
});

test('tidying drops what cannot be seen and keeps joiners that shape the text', () => {
  assert.equal(tidyText('\ufeff Cre\u0300me\0\t\n fra\u00adîche\ud800\u200d '), 'Crème fraîche');
  for (const text of ['👩\u200d🍳', 'क्\u200dष', 'क्\u200cष', '❤\ufe0f\u200d🔥']) {
    assert.equal(tidyText(text), text);
  }
});

test('names are the same when only case or spacing differs', () => {
  assert.equal(sameNameKey('  Food   STORAGE '), sameNameKey('food storage'));
  assert.equal(sameNameKey('Große Kiste'), sameNameKey('GROSSE KISTE'));
  assert.notEqual(sameNameKey('Pâte'), sameNameKey('Pâté'));
});

const anyText = jumbleOf(...'aÉßẞİΣς ’´йЇиか゛ｶﾞパक़ि्१½™\u0301\u200d\u200b\0\n👩');

test('tidy text is well formed, and stays as it is when tidied again', () => {
  check(
    fc.property(anyText, text => {
      const tidy = tidyText(text);
      assert.doesNotMatch(tidy, /[\p{Cc}\p{Cs}]|^ | $| {2}/u);
      assert.equal(tidyText(tidy), tidy);
    }),
  );
});

test('a name is found by any run of its letters, however that is retyped', () => {
  const letters = [
    ...'aÉßẞİıΣςŁœ ’-йЇиіかがパン१７',
    'ｶﾞ',
    'ｶ',
    'ज़',
    'कि',
    'e\u0301',
    '👩\u200d🍳',
  ];
  const anyName = fc.array(fc.constantFrom(...letters));
  check(
    fc.property(anyName, anyName, anyName, anyRetyping, (before, run, after, retype) => {
      assert.ok(finds(retype(run.join('')), [...before, ...run, ...after].join('')));
    }),
  );
});
