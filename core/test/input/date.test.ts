import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { daysAfter } from '../../src/calendar';
import { readDate, writeDate } from '../../src/input';
import { anyLocale, anyRetyping, check, jumbleOf, LANGUAGES, LOCALES, outcome } from './support';

const TODAY = '2027-01-06';
const read = (text, locale, today = TODAY) => outcome(readDate(text, locale, today));
const anyDay = fc.nat(84_005).map(days => daysAfter('1970-01-01', days));
const anyLikelyDay = fc.nat(7000).map(days => daysAfter('2022-01-01', days));

// Texts are separated by `|`.
const IN_EVERY_LOCALE = [
  ['2028-03-31', '2028-03-31|2028/3/31|2028. 03. 31.|31.03.2028|3/31/2028|31 03 2028|31–03–2028'],
  ['2028-03-31', '20280331|31032028|03312028|31.03.2028 14:22|2028-03-31T00:00:00'],
  ['2028-03-31', '31 Mar 2028|March 31st, 2028|the 31st of March 2028|2028 MAR 31|MAR 31 28'],
  ['2028-03-31', '31. März 2028|31 Mrz 2028|31 de marzo de 2028|31 marca 2028 r.|३१ मार्च २०२८'],
  ['2028-03-31', '31 березня 2028 р.|2028年3月31日|２８年３月３１日|令和10年3月31日|R10.3.31'],
  ['2028-03-31', "03/2028|3.2028|2028-03|MAR 2028|MAR '28|03/'28|2028年3月|2028年3月末日"],
  ['2028-03-31', 'EXP 03/2028|EXP.03/2028|Exp. date: 2028-03|BB 03 2028|BBE MAR2028|use by 3/2028'],
  ['2028-03-31', 'Best before end: 03/2028|MHD 31.03.2028|mindestens haltbar bis Ende 03.2028'],
  ['2028-03-31', 'DLC 31/03/2028|À consommer jusqu’au 31/03/2028|CAD 03/2028|Scad. 03/2028'],
  ['2028-03-31', 'Najlepiej spożyć przed: 31.03.2028|Вжити до 31.03.2028|समाप्ति तिथि 03/2028'],
  ['2028-03-31', '賞味期限2028.03.31|消費期限：２０２８・３・３１まで|2028ー03ー31'],
  ['2028-03-01', '1er mars 2028|1º de marzo de 2028|1° marzo 2028|1-го березня 2028 року'],
  ['2028-02-29', '02/2028|29.02.2028|29 Feb'],
  ['2035-03-31', '03/35|MAR 35|0335'],
  ['2027-01-09', '9 Jan|Jan 9|Jan 09|January 9th|1月9日'],
  ['2027-03-28', '28 Mar|March 28th'],
  [['2027-03-28', '2028-03-31'], '03/28|3-28|MAR 28|EXP 03/28|0328|03.28.'],
  [['2026-12-24', '2027-12-24'], '24 Dec|12月24日'],
  [
    'impossible',
    '31.02.2028|29.02.2027|2028-13-01|2028-31-03|13/2028|31 April 2028|0.0.2028|30 Feb',
  ],
  ['needsYear', '3/4|15/1|March|31 March 202'],
  ['outOfRange', '31.12.1969|2200-01-01|03/0028|31 March 2828'],
  ['unreadable', 'soon|EXP|5|2028|3 days|MFG 03/2026|LOT 0328|製造 2026.03.01|1.2.3.4|14:22'],
  ['unreadable', '31 jui 2028|March April 2028|1-2 March|2028-03-31T23:00:00Z|3²/2028|31/03/20288'],
].map(([expected, texts]) => [expected, texts.split('|')]);

for (const [expected, texts] of IN_EVERY_LOCALE) {
  test(`"${texts[0]}" and the like read as ${expected} in every locale`, () => {
    for (const text of texts) {
      for (const locale of LOCALES) {
        assert.deepEqual(read(text, locale), expected, `${text} in ${locale}`);
      }
    }
  });
}

const BY_LOCALE = [
  ['03/04/2028', 'en en-US de-US ja-US', '2028-03-04'],
  ['03/04/2028', 'de hi en-GB en-DE es-419 ja-FR', '2028-04-03'],
  ['03/04/2028', 'ja en-JP en-CA', ['2028-03-04', '2028-04-03']],
  ['31/03/28', 'de en-GB', '2028-03-31'],
  ['31/03/28', 'en-US', 'impossible'],
  ['03/31/28', 'en-GB', 'impossible'],
  ['28.03.31', 'ja en-JP', '2028-03-31'],
  ['28.03.31', 'fr-CA', ['2028-03-31', '2031-03-28']],
  ['31MAR28', 'en en-GB de ja', '2028-03-31'],
  ['28 MAR 31', 'en-CA', ['2028-03-31', '2031-03-28']],
  ['31 III 2028', 'pl', '2028-03-31'],
  ['310328', 'de', '2028-03-31'],
  ['202803', 'de en ja', '2028-03-31'],
  ['032028', 'de', '2028-03-31'],
  ['032028', 'en-US', ['2028-03-20', '2028-03-31']],
  ['15.1.', 'de pl en-GB', '2027-01-15'],
  ['15.1.', 'en-US', 'needsYear'],
  ['28.03', 'de', 'needsYear'],
  ['28.03', 'ja', ['2027-03-28', '2028-03-31']],
];

for (const [text, locales, expected] of BY_LOCALE) {
  test(`"${text}" in ${locales} reads as ${expected}`, () => {
    for (const locale of locales.split(' ')) assert.deepEqual(read(text, locale), expected, locale);
  });
}

test('a blank field is no date, and an over-long one is refused', () => {
  assert.equal(read(' \u200b', 'en'), null);
  assert.equal(read('1/'.repeat(1e6), 'en'), 'unreadable');
});

test('a day with no year is in doubt for the 60 days after it', () => {
  assert.equal(read('6 Jan', 'en', '2027-01-06'), '2027-01-06');
  assert.deepEqual(read('6 Jan', 'en', '2027-01-07'), ['2027-01-06', '2028-01-06']);
  assert.deepEqual(read('6 Jan', 'en', '2027-03-07'), ['2027-01-06', '2028-01-06']);
  assert.equal(read('6 Jan', 'en', '2027-03-08'), '2028-01-06');
});

test('every month is read as Intl spells it in each language', () => {
  for (const language of LANGUAGES) {
    for (const month of ['long', 'short']) {
      for (const day of ['numeric', undefined]) {
        const format = new Intl.DateTimeFormat(language, { year: 'numeric', month, day });
        for (let number = 1; number <= 12; number++) {
          const monthEnd = new Date(2028, number, 0, 12);
          const expected = `2028-${String(number).padStart(2, '0')}-${monthEnd.getDate()}`;
          assert.equal(read(format.format(monthEnd), language), expected, format.format(monthEnd));
        }
      }
    }
  }
});

test('a date is written in the order of the region', () => {
  assert.deepEqual(
    ['en', 'en-GB', 'de', 'de-US', 'ja', 'fr-CA'].map(locale => writeDate('2028-03-04', locale)),
    ['03/04/2028', '04/03/2028', '04.03.2028', '03/04/2028', '2028/03/04', '2028-03-04'],
  );
});

test('a written date reads back, however it is retyped', () => {
  check(
    fc.property(anyDay, anyLocale, anyRetyping, (day, locale, retype) => {
      assert.equal(read(retype(writeDate(day, locale)), locale), day);
    }),
  );
});

test('a date shortened in the order of the region is never read as another day', () => {
  const separator = fc.constantFrom('.', '/', '-', ' ', '. ', '');
  const places = anyLocale.filter(locale => !/CA|SE/.test(locale));
  check(
    fc.property(anyLikelyDay, places, separator, fc.boolean(), (day, locale, mark, shortYear) => {
      const numbers = writeDate(day, locale).split(/\D/);
      const text = numbers.map(number => (shortYear ? number.slice(-2) : number)).join(mark);
      assert.ok([read(text, locale)].flat().includes(day), text);
    }),
  );
});

test('any text gives a problem or real days, which read back', () => {
  const numbers = ['0', '3', '12', '28', '31', '2028', '3/', '03.', '28 '];
  const jumble = jumbleOf(...numbers, ...'./- :年月日', 'mar', 'EXP', 'th', "'", 'r');
  check(
    fc.property(jumble, anyLocale, anyLikelyDay, (text, locale, today) => {
      const reading = readDate(text, locale, today);
      if (reading.readings) assert.ok(reading.readings[0] < reading.readings[1]);
      for (const day of reading.readings ?? (reading.value ? [reading.value] : [])) {
        assert.equal(new Date(day).toISOString().slice(0, 10), day);
        assert.equal(read(writeDate(day, locale), locale), day);
      }
    }),
  );
});
