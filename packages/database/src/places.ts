import { v7 as newId } from 'uuid';

import {
  type Location,
  mergePlaces,
  type Place,
  type PlaceKind,
  type PlaceNaming,
  type PlaceRecord,
  type Places,
} from '@expiry/core';

import { IN_LIST, type Sql } from './connection';
import type { Database, Writer } from './database';
import { selectRecords } from './records';
import { relistItems } from './summaries';

export const PLACE_COLUMN = { category: 'categoryId', location: 'locationId' } as const;
const PLACE_TABLE = { category: 'categories', location: 'locations' } as const;

// A deleted place shows while a visible item uses it, as another device may have filed one there.
const visible = (kind: PlaceKind, symbol: string) =>
  `select '${kind}' as kind, id, name, ${symbol} as symbol, updatedAt, deleted
    from ${PLACE_TABLE[kind]} where not deleted or id in (select ${PLACE_COLUMN[kind]} from tally)`;
const SELECT_PLACES = `${visible('category', 'icon')} union all ${visible('location', 'kind')}`;

export async function selectPlaces(sql: Sql, naming: PlaceNaming): Promise<Places> {
  const records = await sql<PlaceRecord & { kind: PlaceKind }>(SELECT_PLACES);
  const merged = (kind: PlaceKind) =>
    mergePlaces(
      records.filter(record => record.kind === kind),
      naming,
    );
  return { category: merged('category'), location: merged('location') };
}

export function readPlaces(database: Database, naming: PlaceNaming): Promise<Places> {
  return database.read(sql => selectPlaces(sql, naming));
}

/** Creates a place, or renames every record of one. Gives the id to file items under. */
export function savePlace(
  database: Database,
  kind: PlaceKind,
  { ids = [newId()], name, symbol }: Pick<Place, 'name' | 'symbol'> & { ids?: string[] },
): Promise<string | undefined> {
  return database.write(async writer => {
    const records = ids.map(id => ({ id, name, updatedAt: writer.stamp(), deleted: false }));
    if (kind === 'category') {
      await writer.put(
        'categories',
        records.map(record => ({ ...record, icon: symbol })),
      );
    } else {
      await writer.put(
        'locations',
        records.map(record => ({ ...record, kind: symbol as Location['kind'] })),
      );
    }
    return ids[0];
  });
}

/** A place that is in use is deleted only together with moving its items to `moveToId`. */
export function deletePlace(
  database: Database,
  kind: PlaceKind,
  ids: readonly string[],
  moveToId?: string,
): Promise<'deleted' | 'inUse'> {
  return database.write(async writer => {
    const filed = await writer.sql<{ id: string }>(
      `select id from listings where ${PLACE_COLUMN[kind]} ${IN_LIST}`,
      [JSON.stringify(ids)],
    );
    const movesOut = moveToId !== undefined && !ids.includes(moveToId);
    if (filed.length > 0 && !movesOut) return 'inUse';
    for (let start = 0; start < filed.length; start += ITEMS_PER_MOVE) {
      const itemIds = filed.slice(start, start + ITEMS_PER_MOVE).map(({ id }) => id);
      await restamp(writer, 'items', itemIds, { [PLACE_COLUMN[kind]]: moveToId });
      await relistItems(writer.sql, itemIds);
    }
    await restamp(writer, PLACE_TABLE[kind], ids, { deleted: true });
    return 'deleted';
  });
}

// Bounds the memory that moving thousands of items takes.
const ITEMS_PER_MOVE = 500;

async function restamp(
  writer: Writer,
  table: 'items' | 'categories' | 'locations',
  ids: readonly string[],
  changes: object,
) {
  const records = await selectRecords(writer.sql, table, `where id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
  const updatedAt = writer.stamp();
  await writer.put(
    table,
    records.map(record => ({ ...record, ...changes, updatedAt })),
  );
}
