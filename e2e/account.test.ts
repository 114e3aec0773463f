import { accountScenario } from './support/harness';

const OFFLINE = 'Offline – changes saved on this device';

/** Has the server refuse the device's token once, which brings Welcome back. */
async function loseSession(app, server) {
  await app.openTab('Settings');
  server.setFault({ mode: 'refuse' });
  await app.row('Sync now').click();
  await app.see('Continue with Google', /^Please sign in again/);
  server.setFault({});
}

accountScenario(
  'A slow sign-in shows a spinner, and the offline way stays open',
  async ({ server, newDevice }) => {
    const app = await newDevice();
    server.setFault({ delayMs: 600_000 });
    await app.tap('Continue with Google');
    await app.page.getByRole('progressbar', { name: 'Signing in…' }).waitFor();
    await app.tap('Use offline without account');
    await app.addItem('Rice');
    await app.seeRows('Rice');
  },
);

accountScenario(
  'After a failed sign-in the app works offline, and uploads later',
  async ({ server, newDevice, signedInDevice }) => {
    const app = await newDevice();
    await app.button('Continue with Apple').waitFor();
    await app.setOffline(true);
    await app.tap('Continue with Apple');
    await app.see(/^The server could not be reached/);
    await app.setOffline(false);
    server.setFault({ mode: 'refuse' });
    await app.tap('Continue with Google');
    await app.see(/^Sign-in did not work/);
    await app.tap('Use offline without account');
    await app.addItem('Rice');

    server.setFault({});
    await app.openTab('Settings');
    await app.see('Not signed in');
    await app.tap('Sign in');
    await app.signIn();
    await app.sync();
    await (await signedInDevice()).seeRows('Rice');
  },
);

accountScenario(
  'A 401 asks for sign-in again, and keeps the data',
  async ({ server, signedInDevice }) => {
    const app = await signedInDevice();
    await app.addItem('Rice');
    await app.sync();
    await loseSession(app, server);
    await app.signIn();
    await app.see('Signed in with Google');
    await app.openTab('Inventory');
    await app.seeRows('Rice');
  },
);

accountScenario(
  'Sign-out warns about pending changes, and clears the device once they sync',
  async ({ server, signedInDevice }) => {
    const app = await signedInDevice();
    await app.sync();
    server.setFault({ mode: 'fail' });
    await app.addItem('Rice');
    await app.openTab('Settings');
    await app.tap('Sign out');
    await app.seeIn(app.sheet, 'Some changes have not synced');
    await app.answer('Cancel');
    await app.see('Signed in with Google', OFFLINE);

    server.setFault({});
    await app.tap('Sign out');
    await app.tap('Use offline without account');
    await app.see('Nothing tracked yet');
    await (await signedInDevice()).seeRows('Rice');
  },
);

for (const [choice, expected] of [
  ['Upload it', 'Rice'],
  ['Erase it', 'Nothing tracked yet'],
]) {
  accountScenario(
    `Another owner’s data is asked about: ${choice}`,
    async ({ server, signedInDevice }) => {
      const app = await signedInDevice();
      await app.addItem('Rice');
      await app.sync();
      await loseSession(app, server);
      await app.tap('Continue with Apple');
      await app.seeIn(app.sheet, 'This device holds another account’s inventory');
      await app.answer(choice);
      await app.see('Signed in with Apple');
      await app.sync();
      await app.see(expected);
    },
  );
}

accountScenario(
  'Deleting the account erases the server’s copy, and keeps the device’s',
  async ({ server, signedInDevice }) => {
    const app = await signedInDevice();
    await app.addItem('Rice');
    await app.sync();
    await app.openTab('Settings');
    server.setFault({ mode: 'fail' });
    await app.tap('Delete account');
    await app.answer('Delete');
    await app.seeIn(app.sheet, 'The account was not deleted');
    await app.answer('OK');

    server.setFault({});
    await app.tap('Delete account');
    await app.answer('Delete');
    await app.hear('Account deleted');
    await app.see('Not signed in');
    await app.openTab('Inventory');
    await app.seeRows('Rice');
    const other = await signedInDevice();
    await other.addItem('Salt');
    await other.sync();
    await other.page.reload();
    await other.seeRows('Salt');
  },
);
