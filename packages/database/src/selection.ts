import { type Filter, foldForSearch, type PlaceKind, type SoonWindow } from '@expiry/core';

import { IN_LIST, placeholders, type Sql, type SqlValue } from './connection';
import { barcodeKeys } from './lookup';
import { PLACE_COLUMN } from './places';

/** A piece of a WHERE clause with the values that it binds. */
export interface Condition {
  text: string;
  values: SqlValue[];
}

/** The records of one category or location. */
export interface Scope {
  kind: PlaceKind;
  ids: string[];
}

export function allOf(...conditions: Array<Condition | null>): Condition {
  const present = conditions.filter(condition => condition !== null);
  return {
    text: present.map(({ text }) => text).join(' and ') || 'true',
    values: present.flatMap(({ values }) => values),
  };
}

export function within(scope: Scope | null): Condition | null {
  if (scope === null) return null;
  return { text: `${PLACE_COLUMN[scope.kind]} in (${placeholders(scope.ids)})`, values: scope.ids };
}

/** Picks one row of `dueDays` for each item that has any batch in the window. */
export function dueIn({ today, lastDay }: SoonWindow): Condition {
  return { text: 'day between ? and ? and previous < ?', values: [today, lastDay, today] };
}

export function passing(filter: Filter, window: SoonWindow): Condition | null {
  switch (filter) {
    case 'all':
      return null;
    case 'expired':
      return { text: 'earliest < ?', values: [window.today] };
    case 'low':
      return { text: 'low', values: [] };
    case 'soon': {
      const { text, values } = dueIn(window);
      return {
        text: `earliest <= ? and slot in (select slot from dueDays where ${text})`,
        values: [window.lastDay, ...values],
      };
    }
  }
}

// Fewer digits than this are more likely part of a name, and would match barcodes by chance.
const PART_OF_BARCODE = /^\d{5,}$/;

const FEW_MATCHES = 100;

/** With few matches it lists their slots, so that no later query reads every name again. */
export interface Search extends Condition {
  listsSlots: boolean;
}

export async function matching(sql: Sql, search: string): Promise<Search | null> {
  const folded = foldForSearch(search);
  if (folded === '') return null;
  const [named, owners] = await Promise.all([
    sql<{ slot: number }>(
      `select slot from listings indexed by by_earliest
        where instr(folded, ?) limit ${FEW_MATCHES + 1}`,
      [folded],
    ),
    PART_OF_BARCODE.test(folded)
      ? sql<{ slot: number }>(`select slot from barcodes where instr(code, ?) or code ${IN_LIST}`, [
          folded,
          barcodeKeys(search),
        ])
      : sql<{ slot: number }>(`select slot from barcodes where code ${IN_LIST}`, [
          barcodeKeys(search),
        ]),
  ]);
  const slots = JSON.stringify([...named, ...owners].map(({ slot }) => slot));
  if (named.length <= FEW_MATCHES) {
    return { text: `slot ${IN_LIST}`, values: [slots], listsSlots: true };
  }
  return owners.length === 0
    ? { text: 'instr(folded, ?)', values: [folded], listsSlots: false }
    : { text: `(instr(folded, ?) or slot ${IN_LIST})`, values: [folded, slots], listsSlots: false };
}
