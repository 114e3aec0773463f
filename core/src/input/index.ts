export * from './barcode';
export * from './date';
export type { DateReading } from './dateReadings';
export * from './quantity';
export { foldForSearch, sameNameKey, tidyText } from './text';
