import type { SyncStatus } from '@expiry/sync';

import type { Wording } from './wording';

type Progress = NonNullable<SyncStatus['progress']>;

/** A share once the total is known, and until then the number of records. */
export function describeProgress({ phase, done, total }: Progress, { t, count, locale }: Wording) {
  const share = total && (done / total).toLocaleString(locale, { style: 'percent' });
  return t(`account.progress.${phase}`, { done: share || count(done) });
}
