export * from './calendar';
export * from './quantity';
export * from './records';
export * from './wire';
