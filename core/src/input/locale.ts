/** `mixed` is a region where packs and people use several orders, so none can be assumed. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst' | 'mixed';

// Intl takes the order from the language when it has no data for a pair such as de-US.
const REGIONS_NOT_DAY_FIRST: Array<[DateOrder, string[]]> = [
  ['monthFirst', ['US', 'AS', 'FM', 'GU', 'MH', 'MP', 'PH', 'PR', 'PW', 'UM', 'VI']],
  ['yearFirst', ['JP', 'CN', 'KP', 'KR', 'MN', 'TW']],
  ['mixed', ['CA', 'HU', 'LT', 'SE', 'ZA']],
];
const HOME_REGIONS: Record<string, string> = { en: 'US', ja: 'JP' };

export function languageOf(locale: string): string {
  return locale.slice(0, 2).toLowerCase();
}

export function dateOrderOf(locale: string): DateOrder {
  const named = /-([a-z]{2}|\d{3})(?:-|$)/i.exec(locale)?.[1]?.toUpperCase();
  const region = named ?? HOME_REGIONS[languageOf(locale)] ?? '';
  return REGIONS_NOT_DAY_FIRST.find(([, regions]) => regions.includes(region))?.[0] ?? 'dayFirst';
}

// Building a NumberFormat is slow on Hermes, and this is asked on each keystroke.
const decimalMarks = new Map<string, string>();

export function decimalMarkOf(locale: string): string {
  let mark = decimalMarks.get(locale);
  if (mark === undefined) {
    mark = new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
    decimalMarks.set(locale, mark);
  }
  return mark;
}
