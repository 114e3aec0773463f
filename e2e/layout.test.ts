import assert from 'node:assert/strict';

import { LANGUAGES } from '@expiry/core';

import { offlineScenario } from './support/harness';
import { inspectEveryScreen } from './support/inspection';
import { findLayoutFaults } from './support/layout';

const findFaults = page => page.evaluate(findLayoutFaults);

for (const language of LANGUAGES) {
  inspectEveryScreen(
    `At 320 wide in ${language}, nothing is clipped and targets are 44 by 44`,
    { language, viewport: { width: 320, height: 568 } },
    findFaults,
  );
  inspectEveryScreen(
    `At 200% text in ${language}, nothing is clipped and targets are 44 by 44`,
    { language, textScale: 2 },
    findFaults,
  );
}

offlineScenario('The layout check notices text that is cut off', async app => {
  const title = app.heading('Nothing tracked yet');
  await title.evaluate(({ style }) => Object.assign(style, { width: '40px', whiteSpace: 'pre' }));
  assert.deepEqual(await findFaults(app.page), ['"Nothing tracked yet" overflows its box']);
});
