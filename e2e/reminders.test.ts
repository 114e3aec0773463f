import { offlineScenario } from './support/harness';
import { seeReminderAt } from './support/notifications';

offlineScenario('A reminder leaves out a kind that is switched off', async app => {
  await app.addItem('Milk', 1, '9/5/2027');
  await app.addItem('Eggs', 1, '15/5/2027', { 'Low-stock threshold': 2 });
  await app.openTab('Settings');
  await app.page.getByRole('switch', { name: 'Expired', exact: true }).click();
  await seeReminderAt(app, '2027-05-11T09:00+02:00', '1 expiring soon, 1 low');
});

offlineScenario(
  'With notifications denied, Settings shows a banner and Alerts still works',
  async app => {
    await app.addItem('Milk', 1, '9/5/2027');
    await app.openTab('Settings');
    await app.see(/^Notifications are off/);
    await app.openTab('Alerts');
    await app.seeRows('Milk');
  },
  { permissions: [] },
);
