import { runUntilSignal, startServer } from './index';

await runUntilSignal('The server', () => startServer(process.env));
