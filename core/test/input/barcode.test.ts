import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import fc from 'fast-check';

import { readBarcode } from '../../src/input';
import { TEXT_LIMITS } from '../../src/records';
import { anyRetyping, check, jumbleOf } from './support';

// Each row credits its public source, and says which of its forms that source states.
const vectors = readFileSync(new URL('barcodes.tsv', import.meta.url), 'utf8')
  .split('\n')
  .slice(1)
  .filter(Boolean)
  .map(line => line.split('\t'));

for (const [upcE, upcA, ean13, ean8, gtin, , source] of vectors) {
  test(`every form of ${gtin} has that key, scanned or typed`, () => {
    const forms = { 'upc-e': upcE, 'upc-a': upcA, 'ean-13': ean13, 'ean-8': ean8 };
    for (const [type, code] of Object.entries(forms).filter(([, code]) => code)) {
      const value = type === 'upc-e' ? upcA : code;
      const expected = { ok: true, value, keys: [gtin], wrongCheckDigit: false };
      assert.deepEqual(readBarcode(code, type), expected, source);
      assert.ok(readBarcode(code).keys.includes(gtin), source);
      assert.equal(readBarcode(code).wrongCheckDigit, false, source);
    }
  });
}

test('a UPC-A matches the EAN-13 that an iPhone reports for it', () => {
  assert.deepEqual(readBarcode('050000463916').keys, readBarcode('0050000463916', 'ean-13').keys);
});

test('eight typed digits have a key for each way that they are valid', () => {
  assert.deepEqual(readBarcode('12345670').keys, ['00000012345670', '00123456000070']);
  assert.deepEqual(readBarcode('04252614').keys, ['00042100005264']);
});

test('a wrong check digit is kept, with a warning unless it came from a QR code', () => {
  const expected = { ok: true, value: '4000539017101', keys: ['04000539017101'] };
  assert.deepEqual(readBarcode('4000539017101'), { ...expected, wrongCheckDigit: true });
  assert.deepEqual(readBarcode('4000539017101', 'qr'), { ...expected, wrongCheckDigit: false });
});

test('any other code is matched as its exact text', () => {
  for (const text of ['https://example.com/A-b c', 'BOX-12', '12-34', 'one\ntwo']) {
    const expected = { ok: true, value: text, keys: [text], wrongCheckDigit: false };
    assert.deepEqual(readBarcode(` ${text}\n`, 'qr'), expected);
  }
});

test('blank is no code, and text that cannot be stored is refused', () => {
  assert.deepEqual(readBarcode(' '), { ok: true, value: null, keys: [], wrongCheckDigit: false });
  assert.equal(readBarcode('🥫'.repeat(TEXT_LIMITS.barcode)).ok, true);
  assert.equal(readBarcode('x'.repeat(TEXT_LIMITS.barcode + 1)).problem, 'tooLong');
  assert.equal(readBarcode('a\0b', 'qr').problem, 'unreadable');
  assert.equal(readBarcode('a\ud800', 'qr').problem, 'unreadable');
});

test('spacing and the keyboard do not change a retail code', () => {
  check(
    fc.property(anyRetyping, fc.constantFrom(' ', '-', '–'), (retype, gap) => {
      const typed = retype(['4', '000539', '017100'].join(gap));
      assert.deepEqual(readBarcode(typed), readBarcode('4000539017100'));
    }),
  );
});

test('a stored value is stable and is found by the code that it came from', () => {
  const anyCode = fc.oneof(
    fc.stringMatching(/^[01]\d{7}$/),
    fc.stringMatching(/^\d{6,15}$/),
    jumbleOf('0', '1234', '5670', ' ', '-', '４', 'a', '\n', '\u200b'),
  );
  const anyType = fc.constantFrom(undefined, 'ean-13', 'ean-8', 'upc-a', 'upc-e', 'qr');
  check(
    fc.property(anyCode, anyType, (text, type) => {
      const first = readBarcode(text, type);
      fc.pre(first.ok);
      const again = readBarcode(first.value ?? '');
      assert.equal(again.value, first.value);
      assert.ok(first.keys.every(key => again.keys.includes(key)));
    }),
  );
});
