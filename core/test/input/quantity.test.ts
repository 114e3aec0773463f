import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { readQuantity, writeQuantity } from '../../src/input';
import { MAX_QUANTITY } from '../../src/quantity';
import { anyLocale, anyRetyping, check, jumbleOf, LOCALES, outcome } from './support';

const anyQuantity = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_QUANTITY }));

const IN_EVERY_LOCALE = [
  [0, ['0', '0,0', '0.000']],
  [500, ['.5', ',5', '0,500', '0.500', '1/2', '½', '１／２', '1 / 2']],
  [125, ['⅛', '0.125']],
  [1500, ['1,5', '1.5', '1,50', '1.5000', '1 1/2', '1-1/2', '1½', '1 ½', '１。５', '१.५', '+1.5']],
  [2000, ['2', '2.', '2,', '02']],
  [1_234_500, ['1,234.5', '1.234,5', '1 234,5', '1’234.5', '1234,500']],
  [1_500_000, ['1 500', '1\u202f500', "1'500", '1,500.00']],
  [100_000_000, ['1,00,000']],
  [1_000_000_000, ['1,000,000', '1.000.000', '10,00,000']],
  [MAX_QUANTITY, ['9,999,999.999']],
  ['empty', ['', ' \u200b']],
  ['negative', ['-1', '−0.5', '-1,500', '-½']],
  ['tooPrecise', ['0.0001', '1,2345', '1/3', '⅓']],
  ['tooLarge', ['10000000', '10,000,000', '9'.repeat(40)]],
  ['notANumber', ['.', '-', 'two', '2 kg', '1e3', '0x10', '2²', '1 5', '1,2,3', '1..5', '1-2']],
  ['notANumber', ['1,234,5', '1.5.', '11/2', '1/0', '1.5/2', '½½', '1½2', '1'.repeat(1e6)]],
];

for (const [expected, texts] of IN_EVERY_LOCALE) {
  test(`${JSON.stringify(texts[0])} and the like read as ${expected} in every locale`, () => {
    for (const text of texts) {
      for (const locale of LOCALES) {
        assert.equal(outcome(readQuantity(text, locale)), expected, text.slice(0, 50));
      }
    }
  });
}

test('three digits after the mark are a fraction only with the locale’s decimal mark', () => {
  assert.deepEqual(outcome(readQuantity('1,500', 'en')), [1500, 1_500_000]);
  assert.deepEqual(outcome(readQuantity('1.500', 'de')), [1500, 1_500_000]);
  assert.equal(outcome(readQuantity('1.500', 'en')), 1500);
  assert.equal(outcome(readQuantity('1,500', 'de')), 1500);
});

test('a German field shows 1.5 as 1,5', () => {
  assert.equal(writeQuantity(outcome(readQuantity('1.5', 'de')), 'de'), '1,5');
});

const formats = new Map(LOCALES.map(locale => [locale, new Intl.NumberFormat(locale)]));

test('a written quantity has the mark of Intl and reads back, however it is retyped', () => {
  check(
    fc.property(anyQuantity, anyLocale, anyRetyping, (value, locale, retype) => {
      const text = writeQuantity(value, locale);
      const parts = formats.get(locale).formatToParts(value / 1000);
      const ungrouped = parts.filter(part => part.type !== 'group').map(part => part.value);
      assert.equal(text, ungrouped.join(''));
      assert.equal(outcome(readQuantity(retype(text), locale)), value);
    }),
  );
});

test('a quantity as its locale groups it is read, or is one of two named readings', () => {
  const wholeOrNot = fc.oneof(
    anyQuantity,
    fc.nat(9_999_999).map(whole => whole * 1000),
  );
  check(
    fc.property(wholeOrNot, anyLocale, (value, locale) => {
      const text = formats.get(locale).format(value / 1000);
      assert.ok([outcome(readQuantity(text, locale))].flat().includes(value), text);
    }),
  );
});

test('an accepted decimal keeps exactly the digits that were typed', () => {
  const significant = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const jumble = jumbleOf('0', '1', '25', '000', '500', '.', ',', ' ', "'", '-', '/', '½', 'e');
  check(
    fc.property(jumble, anyLocale, (text, locale) => {
      const reading = readQuantity(text, locale);
      if (!reading.ok) return;
      assert.ok(Number.isInteger(reading.value) && reading.value <= MAX_QUANTITY);
      if (/^[ -.0-~]*$/.test(text))
        assert.equal(significant(`${reading.value}`), significant(text));
    }),
  );
});
