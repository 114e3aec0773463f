import type { Day } from './calendar';
import { type Stock, totalOf } from './ledger';
import type { Thousandths } from './quantity';
import type { UsageEvent } from './records';
import { isExpired, isPastUseBy } from './status';

/** One change to one batch. It is stored as one event. */
export interface Movement extends Pick<UsageEvent, 'kind' | 'amount' | 'setTo'> {
  batch: Stock;
}

export type PastUseByChoice = 'ask' | 'useAnyway' | 'discardFirst';

export type UsePlan =
  | { status: 'ready'; movements: Movement[] }
  | { status: 'short'; available: Thousandths }
  | { status: 'pastUseBy'; batches: Stock[]; enoughWithout: boolean };

/** Plans a use of stock that is in use order. */
export function planUse(
  stock: readonly Stock[],
  amount: Thousandths,
  today: Day,
  choice: PastUseByChoice,
): UsePlan {
  const pastUseBy = stock.filter(batch => isPastUseBy(batch, today));
  const discarded = choice === 'discardFirst' ? pastUseBy : [];
  const usable = stock.filter(batch => !discarded.includes(batch));
  const available = totalOf(usable);
  if (amount > available) return { status: 'short', available };

  const draws = draw(usable, amount);
  if (choice === 'ask' && draws.some(({ batch }) => isPastUseBy(batch, today))) {
    const enoughWithout = available - totalOf(pastUseBy) >= amount;
    return { status: 'pastUseBy', batches: pastUseBy, enoughWithout };
  }
  const discards = discarded.flatMap(batch => setRemaining(batch, 0, 'discarded'));
  return { status: 'ready', movements: [...discards, ...draws] };
}

function draw(stock: readonly Stock[], amount: Thousandths): Movement[] {
  let owed = amount;
  return stock.flatMap(batch => {
    const taken = Math.min(batch.remaining, owed);
    owed -= taken;
    return taken > 0 ? [{ batch: { ...batch }, kind: 'used', amount: taken, setTo: null }] : [];
  });
}

export type Removal = Exclude<UsageEvent['kind'], 'used'>;

/** Absolute, so that two devices making the same correction do not count it twice. */
export function setRemaining(batch: Stock, setTo: Thousandths, kind: Removal): Movement[] {
  const amount = Math.abs(batch.remaining - setTo);
  return amount > 0 ? [{ batch: { ...batch }, kind, amount, setTo }] : [];
}

export function expiredOf<T extends Stock>(stock: readonly T[], today: Day): T[] {
  return stock.filter(batch => isExpired(batch.expiryDate, today));
}
