import {
  type Batch,
  dueDays,
  foldForSearch,
  inUseOrder,
  isLow,
  type Item,
  type LedgerEntry,
  readBarcode,
  replay,
  type Stock,
  totalOf,
  UNDATED,
} from '@expiry/core';

import { IN_LIST, type Sql, upsertRows } from './connection';
import { columnsOf } from './records';

export interface StoredItem extends Item {
  /** Names the photo's file, once that is on this device. */
  photoLocalUri: string | null;
}

/** An item with its batches in use order. */
export interface Shelf {
  item: StoredItem;
  stock: Stock[];
}

const SELECT_ITEMS = `select ${columnsOf('items').join(', ')},
  (select id from photos where id = photoRemoteId) as photoLocalUri from items`;

async function selectItems(sql: Sql, match: string, value: string): Promise<StoredItem[]> {
  const rows = await sql<StoredItem>(`${SELECT_ITEMS} where id ${match}`, [value]);
  for (const row of rows) row.deleted = Boolean(row.deleted);
  return rows;
}

/** A deleted item shows while it has stock, which another device may have added. */
const isVisible = ({ item, stock }: Shelf) => !item.deleted || totalOf(stock) > 0;

/** Hidden items too, each with the batches that have something left. */
async function selectShelves(sql: Sql, match: string, value: string): Promise<Shelf[]> {
  const [items, stock] = await Promise.all([
    selectItems(sql, match, value),
    sql<OfItem<Stock>>(
      `select itemId, id, expiryDate, dateKind, addedAt, remaining from batches
        where itemId ${match} and remaining > 0 and not deleted`,
      [value],
    ).then(byItem),
  ]);
  return items.map(item => ({ item, stock: inUseOrder(stock.get(item.id) ?? []) }));
}

export async function selectShelf(sql: Sql, itemId: string): Promise<Shelf | null> {
  return (await selectShelves(sql, '= ?', itemId)).find(isVisible) ?? null;
}

export type Remainder = [itemId: string, batchId: string, remaining: number];

export async function storeRemainders(sql: Sql, remainders: Remainder[]): Promise<void> {
  if (remainders.length === 0) return;
  await sql(
    `update batches set remaining = value ->> 2 from jsonb_each(?)
      where itemId = value ->> 0 and batches.id = value ->> 1`,
    [JSON.stringify(remainders)],
  );
}

function listingOf({ item, stock }: Shelf) {
  const due = dueDays(stock);
  const barcode = readBarcode(item.barcode ?? '');
  return {
    id: item.id,
    name: item.name,
    folded: foldForSearch(item.name),
    unit: item.unit,
    categoryId: item.categoryId,
    locationId: item.locationId,
    photoLocalUri: item.photoLocalUri,
    total: totalOf(stock),
    low: isLow(stock, item.lowStockThreshold),
    earliest: due[0]?.[0] ?? UNDATED,
    due,
    days: due.map(([day]) => day),
    barcodeKeys: barcode.ok ? barcode.keys : [],
  };
}

let upsertListings: string | undefined;

export async function storeListings(sql: Sql, shelves: readonly Shelf[]): Promise<void> {
  const listings = shelves.filter(isVisible).map(listingOf);
  const hidden = shelves.filter(shelf => !isVisible(shelf)).map(({ item }) => item.id);
  if (listings[0]) {
    upsertListings ??= upsertRows('listings', 'id', Object.keys(listings[0]));
    await sql(upsertListings, [JSON.stringify(listings.map(listing => Object.values(listing)))]);
  }
  if (hidden.length > 0) {
    await sql(`delete from listings where id ${IN_LIST}`, [JSON.stringify(hidden)]);
  }
}

/** Rebuilds these items' listings after a write that left their remainders right. */
export async function relistItems(sql: Sql, itemIds: readonly string[]): Promise<void> {
  await storeListings(sql, await selectShelves(sql, IN_LIST, JSON.stringify(itemIds)));
}

type OfItem<Row> = Row & { itemId: string };

function byItem<Row>(rows: Array<OfItem<Row>>): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.itemId);
    if (group) group.push(row);
    else groups.set(row.itemId, [row]);
  }
  return groups;
}

/** Rebuilds these items' remainders and listings from their whole ledgers. */
export async function replayItems(sql: Sql, itemIds: Iterable<string>): Promise<void> {
  const ids = JSON.stringify([...itemIds]);
  const [items, batches, entries] = await Promise.all([
    selectItems(sql, IN_LIST, ids),
    sql<OfItem<Stock & Pick<Batch, 'quantity'>>>(
      `select itemId, id, quantity, expiryDate, dateKind, addedAt, remaining from batches
        where itemId ${IN_LIST} and not deleted`,
      [ids],
    ).then(byItem),
    sql<OfItem<LedgerEntry>>(
      `select itemId, id, updatedAt, batchId, amount, setTo, reverses from usageEvents
        where itemId ${IN_LIST}`,
      [ids],
    ).then(byItem),
  ]);

  const remainders: Remainder[] = [];
  const shelves = items.map(item => {
    const stored = batches.get(item.id) ?? [];
    const before = new Map(stored.map(batch => [batch.id, batch.remaining]));
    const stock = replay(stored, entries.get(item.id) ?? []);
    for (const { id, remaining } of stock) {
      if (remaining !== before.get(id)) remainders.push([item.id, id, remaining]);
    }
    return { item, stock };
  });
  await storeRemainders(sql, remainders);
  await storeListings(sql, shelves);
}
