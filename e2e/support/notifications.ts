import assert from 'node:assert/strict';

import { eventually } from './eventually';

export async function setReminderTime(app, time) {
  await app.openTab('Settings');
  await app.row('Daily reminder time').click();
  await app.page.getByLabel('Daily reminder time', { exact: true }).fill(time);
}

/** Gives the app its pause before rescheduling, then waits for the reminder that is due. */
export async function seeReminderAt(app, time, body) {
  await app.page.clock.fastForward('00:05');
  // The database answers in order, so the plan has been read once a later screen has.
  await app.openTab('Browse');
  await app.see('Categories');
  await app.openTab('Alerts');
  await app.see('Expired');
  await app.openTab('Inventory');
  const shown = () => app.page.evaluate(() => window.notifications.map(each => each.body));
  assert.deepEqual(await shown(), []);
  await app.waitUntil(time);
  await eventually(async () => assert.deepEqual(await shown(), [body]));
}
