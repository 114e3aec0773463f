import { LANGUAGES } from '@expiry/core';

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
