export type { Connection, SqlValue } from './connection';
export { type CountedPlace, readBrowse, readCounts, reminderSource } from './counts';
export { Database } from './database';
export * from './detail';
export * from './items';
export * from './lists';
export { findByBarcode, findByName, type Namesake } from './lookup';
export { NewerDatabaseError } from './migrations';
export * from './photos';
export { deletePlace, readPlaces, savePlace } from './places';
export type { Scope } from './selection';
export {
  type Action,
  addBatch,
  correctBatch,
  GoneError,
  logUse,
  removeBatches,
  undoAction,
  type UseOutcome,
} from './stock';
export type { Shelf, StoredItem } from './summaries';
