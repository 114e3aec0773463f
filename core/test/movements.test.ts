import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planUse } from '../src';
import { stockOf } from './support';

const TODAY = '2027-05-10';
const preview = (stock, amount, choice = 'ask') =>
  planUse(stock, amount, TODAY, choice).movements.map(
    ({ kind, batch, amount }) => `${kind} ${amount} ${batch.id}`,
  );

test('a use draws by expiry, then by date added, undated last', () => {
  const stock = stockOf([1], [1, '2027-12-01'], [1, '2027-06-01'], [1, '2027-06-01']);
  const before = structuredClone(stock);
  assert.deepEqual(preview(stock, 3500), [
    'used 1000 C',
    'used 1000 D',
    'used 1000 B',
    'used 500 A',
  ]);
  assert.deepEqual(stock, before);
});

test('a thousandth too much is refused with what is left', () => {
  assert.deepEqual(planUse(stockOf([1]), 1001, TODAY, 'ask'), { status: 'short', available: 1000 });
});

test('only drawing from stock past its use-by date asks first', () => {
  const stock = stockOf([1, '2027-05-01'], [2, '2027-05-09', 'use_by'], [1, TODAY, 'use_by']);
  assert.deepEqual(preview(stock, 1000), ['used 1000 A']);
  assert.deepEqual(preview(stock.slice(2), 1000), ['used 1000 C']);
  const question = { status: 'pastUseBy', batches: [stock[1]] };
  assert.deepEqual(planUse(stock, 2000, TODAY, 'ask'), { ...question, enoughWithout: true });
  assert.deepEqual(planUse(stock, 2001, TODAY, 'ask'), { ...question, enoughWithout: false });
});

test('the answer either uses that stock or discards it first', () => {
  const stock = stockOf([2, '2027-05-09', 'use_by'], [1, '2027-06-01', 'use_by']);
  assert.deepEqual(preview(stock, 1000, 'useAnyway'), ['used 1000 A']);
  assert.deepEqual(preview(stock, 1000, 'discardFirst'), ['discarded 2000 A', 'used 1000 B']);
  assert.deepEqual(planUse(stock, 2000, TODAY, 'discardFirst'), {
    status: 'short',
    available: 1000,
  });
});
