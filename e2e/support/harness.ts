import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { App } from './app';
import { PATIENCE_MS } from './eventually';
import { obeyStorageFaults, recordAnnouncements, recordNotifications } from './in-page';
import { launchBrowser, PHONE, servePreview } from './preview';

/** Every date in the tests counts from this moment. */
const NOW = '2027-05-10T10:00:00+02:00';

let launching;
after(async () => (await launching)?.close());

async function newProfile({ now = NOW, textScale = 1, ...options }) {
  const browser = await (launching ??= launchBrowser());
  const context = await browser.newContext({
    ...PHONE,
    timezoneId: 'Europe/Berlin',
    permissions: ['notifications'],
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  if (now !== null) await context.clock.install({ time: new Date(now) });
  // tsx wraps named functions in this helper, also those that are sent to the page.
  await context.addInitScript('window.__name = target => target');
  for (const script of [recordAnnouncements, recordNotifications, obeyStorageFaults]) {
    await context.addInitScript(script);
  }
  if (textScale !== 1) await context.addInitScript(enlargeText, textScale);
  return context;
}

function enlargeText(scale) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`html { font-size: ${scale * 100}% }`);
  document.adoptedStyleSheets = [sheet];
}

/**
 * A test with a server of its own. `install` opens the app in a new browser profile, and takes
 * Playwright's context options, `query`, `textScale` and `now` (null for the machine's clock).
 */
export function scenario(name, steps) {
  test(name, async () => {
    const server = await servePreview();
    const profiles = [];
    const pageErrors = [];

    async function install({ query = '', ...options } = {}) {
      const context = await newProfile(options);
      profiles.push(context);
      context.on('weberror', failure => pageErrors.push(failure.error().stack));
      const page = await context.newPage();
      await page.goto(`${server.url}/${query}`);
      return new App(page);
    }

    try {
      await steps({ server, install });
      assert.deepEqual(pageErrors, []);
    } finally {
      await Promise.all(profiles.map(context => context.close()));
      await server.close();
    }
  });
}

/** A test that starts at the empty inventory of a fresh install with no account. */
export function offlineScenario(name, steps, options = {}) {
  scenario(name, async ({ install }) => {
    const app = await install(options);
    await app.tap('Use offline without account');
    await steps(app);
  });
}

/** A test whose devices share the server's clock, as its tokens and stamps expect. */
export function accountScenario(name, steps) {
  scenario(name, ({ server, install }) => {
    const newDevice = () => install({ now: null });
    async function signedInDevice() {
      const app = await newDevice();
      await app.signIn();
      return app;
    }
    return steps({ server, newDevice, signedInDevice });
  });
}
