import assert from 'node:assert/strict';

import { scenario } from './harness';
import { tourEveryScreen, wordsIn } from './tour';

/** A test that runs `findFaults` on every screen and sheet, and reports all that it found. */
export function inspectEveryScreen(name, { language = 'en', ...options }, findFaults) {
  scenario(name, async ({ install }) => {
    const app = await install({ locale: language === 'en' ? 'en-GB' : language, ...options });
    const faults = [];
    await app.tap(wordsIn(language)('welcome.offline'));
    await tourEveryScreen(app, { language }, async screen => {
      faults.push(...(await findFaults(app.page)).map(fault => `${screen}: ${fault}`));
    });
    assert.deepEqual(faults, []);
  });
}
