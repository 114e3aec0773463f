export { openConnection as connectDatabase } from './database-connection';
