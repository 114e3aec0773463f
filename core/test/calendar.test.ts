import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dayOf, daysAfter, daysBetween, distanceTo, localTime, monthsAfter } from '../src';
import { inZone, ODD_ZONES, plusDays } from './support';

for (const zone of ODD_ZONES) {
  test(`every day of a year starts and counts correctly in ${zone}`, () =>
    inZone(zone, () => {
      for (let offset = 0; offset < 366; offset++) {
        const day = plusDays('2027-01-01', offset);
        assert.equal(daysAfter('2027-01-01', offset), day);
        assert.equal(daysAfter(day, -29), plusDays(day, -29));
        assert.equal(daysBetween('2027-01-01', day), offset);
        assert.equal(dayOf(localTime(day)), day);
        assert.equal(dayOf(localTime(day).getTime() - 1), plusDays(day, -1));
      }
    }));
}

test('today is the local day', async () => {
  const instant = Date.parse('2027-05-10T10:30:00Z');
  assert.equal(await inZone('Pacific/Kiritimati', () => dayOf(instant)), '2027-05-11');
  assert.equal(await inZone('Pacific/Pago_Pago', () => dayOf(instant)), '2027-05-09');
});

test('the month and year shortcuts stop at the end of a shorter month', () => {
  assert.equal(monthsAfter('2027-01-31', 1), '2027-02-28');
  assert.equal(monthsAfter('2028-02-29', 12), '2029-02-28');
});

test('a distance comes in the unit that a person would say', () => {
  for (const [day, unit, count] of [
    ['2027-01-06', 'day', 0],
    ['2027-01-05', 'day', -1],
    ['2027-03-09', 'day', 62],
    ['2027-03-10', 'month', 2],
    ['2028-03-31', 'month', 14],
    ['2026-06-07', 'month', -6],
    ['2029-01-06', 'year', 2],
    ['2048-03-31', 'year', 21],
  ]) {
    assert.deepEqual(distanceTo(day, '2027-01-06'), { unit, count }, day);
  }
});
