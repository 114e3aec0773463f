const SYNCED = [
  `create table categories (
    id text primary key, name text not null, icon text not null,
    updatedAt text not null, deleted integer not null
  ) without rowid`,
  `create table locations (
    id text primary key, name text not null, kind text not null,
    updatedAt text not null, deleted integer not null
  ) without rowid`,
  `create table items (
    id text primary key, name text not null, categoryId text not null, locationId text not null,
    unit text not null, lowStockThreshold integer, barcode text, photoRemoteId text,
    notes text not null, updatedAt text not null, deleted integer not null
  ) without rowid`,
  'create index items_by_photo on items (photoRemoteId) where photoRemoteId is not null',
  // Keyed by item first, so that one item's ledger lies together on disk.
  `create table batches (
    itemId text not null, id text not null, quantity integer not null, expiryDate text,
    dateKind text not null, addedAt text not null, updatedAt text not null,
    deleted integer not null, remaining integer not null default 0 check (remaining >= 0),
    primary key (itemId, id)
  ) without rowid`,
  `create table usageEvents (
    itemId text not null, id text not null, batchId text not null, amount integer not null,
    kind text not null, at text not null, actionId text not null, setTo integer, reverses text,
    updatedAt text not null,
    primary key (itemId, id)
  ) without rowid`,
  'create index events_by_time on usageEvents (itemId, at, kind, amount)',
  'create index undos on usageEvents (itemId, reverses) where reverses is not null',
];

const LOCAL = [
  `create table device (
    id integer primary key check (id = 1),
    highestStamp integer not null default 0, clockOffset integer not null default 0,
    userId text, accountEpoch text, provider text, cursor text, lastSyncAt text,
    requeueFrom text
  )`,
  'insert into device (id) values (1)',
  // Ids are never reused, so that a reply clears only the entries that were sent.
  `create table pendingChanges (
    id integer primary key autoincrement, tableName text not null, recordId text not null,
    op text not null, payload text not null, attempts integer not null default 0, parkedReason text
  )`,
  'create index parked_changes on pendingChanges (recordId) where parkedReason is not null',
  // Pulled records wait here until they are merged. A subject is an item or a place.
  `create table inbox (
    page integer not null, subjectId text not null, tableName text not null, records text not null
  )`,
  'create index inbox_by_page on inbox (page, subjectId)',
  'create table inboxSubjects (id text primary key, records integer not null) without rowid',
  `create table unreadableChanges (
    id text primary key, change text not null, reason text not null
  )`,
  // The photo files on this device.
  `create table photos (
    id text primary key, uploaded integer not null,
    attempts integer not null default 0, parkedReason text
  ) without rowid`,
];

// Lists read only these tables. `listings` has one row per visible item; triggers keep the rest.
// `shown` is the row as a list gets it: one JSON text parses faster than a driver builds rows.
const LISTS = [
  `create table listings (
    slot integer primary key, id text not null unique, name text not null, folded text not null,
    unit text not null, categoryId text not null, locationId text not null, photoLocalUri text,
    total integer not null, low integer not null, earliest text not null,
    due text not null, days text not null, barcodeKeys text not null,
    shown text as (json_object('id', id, 'name', name, 'unit', unit, 'categoryId', categoryId,
      'locationId', locationId, 'photoLocalUri', photoLocalUri, 'total', total, 'low', low,
      'due', due)) stored
  )`,
  'create index by_category on listings (categoryId, earliest, folded, locationId, low)',
  'create index by_location on listings (locationId, earliest, folded, categoryId, low)',
  'create index by_earliest on listings (earliest, folded, low)',
  `create table tally (
    categoryId text not null, locationId text not null,
    items integer not null, low integer not null,
    primary key (categoryId, locationId)
  ) without rowid`,
  // `previous` is the item's due day before this one. Of an item's days within any range, exactly
  // one has its `previous` before the range, so counting items needs no DISTINCT.
  `create table dueDays (
    day text not null, slot integer not null, previous text not null,
    categoryId text not null, locationId text not null,
    primary key (day, slot)
  ) without rowid`,
  `create table barcodes (
    code text not null, slot integer not null, primary key (code, slot)
  ) without rowid`,
];

function follow(name: string, columns: string[], add: string, remove: string): string[] {
  const changed = columns.map(column => `old.${column} is not new.${column}`).join(' or ');
  return [
    `create trigger ${name}_insert after insert on listings begin ${add}; end`,
    `create trigger ${name}_delete after delete on listings begin ${remove}; end`,
    `create trigger ${name}_update after update on listings when ${changed}
      begin ${remove}; ${add}; end`,
  ];
}

const SAME_PLACES = 'categoryId = old.categoryId and locationId = old.locationId';

const TRIGGERS = [
  ...follow(
    'tally',
    ['categoryId', 'locationId', 'low'],
    `insert into tally values (new.categoryId, new.locationId, 1, new.low)
      on conflict do update set items = items + 1, low = low + new.low`,
    `update tally set items = items - 1, low = low - old.low where ${SAME_PLACES};
      delete from tally where items = 0 and ${SAME_PLACES}`,
  ),
  ...follow(
    'dueDays',
    ['categoryId', 'locationId', 'days'],
    `insert into dueDays select value, new.slot, iif(key = 0, '', new.days ->> (key - 1)),
      new.categoryId, new.locationId from json_each(new.days)`,
    'delete from dueDays where slot = old.slot and day in (select value from json_each(old.days))',
  ),
  ...follow(
    'barcodes',
    ['barcodeKeys'],
    'insert into barcodes select distinct value, new.slot from json_each(new.barcodeKeys)',
    `delete from barcodes
      where slot = old.slot and code in (select value from json_each(old.barcodeKeys))`,
  ),
];

export const FIRST_RELEASE = [...SYNCED, ...LOCAL, ...LISTS, ...TRIGGERS];
