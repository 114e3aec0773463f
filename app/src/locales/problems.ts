import {
  MAX_QUANTITY,
  type Problem,
  SOON_DAYS_RANGE,
  writeDate,
  writeQuantity,
} from '@expiry/core';

import type { Wording } from './wording';

export function describeProblem(problem: Problem | undefined, wording: Wording) {
  const { t, locale, today, amount, longDay } = wording;
  switch (problem?.code) {
    case undefined:
      return undefined;
    case 'tooLong':
      return t('problems.tooLong', { limit: problem.limit });
    case 'tooLarge':
      return t('problems.tooLarge', { limit: amount(MAX_QUANTITY) });
    case 'soonDaysRange':
      return t('problems.soonDaysRange', SOON_DAYS_RANGE);
    case 'unreadable':
      return t('problems.unreadable', { example: writeDate(today, locale) });
    case 'ambiguousQuantity': {
      const [first, second] = problem.readings;
      return t('problems.ambiguousQuantity', {
        first: writeQuantity(first, locale),
        second: writeQuantity(second, locale),
      });
    }
    case 'ambiguousDate': {
      const [first, second] = problem.readings;
      return t('problems.ambiguousDate', { first: longDay(first), second: longDay(second) });
    }
    default:
      return t(`problems.${problem?.code ?? 'required'}`);
  }
}
