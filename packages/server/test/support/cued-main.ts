// The production server, loaded but held until SIGUSR2, so that tests can time its migration.
import { once } from 'node:events';

import { runUntilSignal, startServer } from '../../src';

const cue = once(process, 'SIGUSR2');
process.stdin.resume();
console.log('Waiting');
await cue;
await runUntilSignal('The server', () => startServer(process.env));
