import { newPhone } from '../phone';

let phone;

beforeEach(() => {
  phone = newPhone();
});

test('the session token is stored for this device only, until it is cleared', async () => {
  const keychain = require('../../src/device/keychain');
  await keychain.saveSessionToken('secret');
  expect(await keychain.readSessionToken()).toBe('secret');
  const [[options]] =
    phone.system.modules.RNKeychainManager.setGenericPasswordForOptions.mock.calls;
  expect(options.accessible).toMatch(/ThisDeviceOnly$/);
  await keychain.clearSessionToken();
  expect(await keychain.readSessionToken()).toBeNull();
});

test('onReconnect fires only on going from offline to online, and probes no host', async () => {
  global.fetch = jest.fn(async () => ({ status: 204 }));
  const listener = jest.fn();
  const stop = require('../../src/device/connectivity').onReconnect(listener);
  await jest.advanceTimersByTimeAsync(10);
  expect(listener).not.toHaveBeenCalled();
  [false, true, true].forEach(phone.system.setOnline);
  stop();
  [false, true].forEach(phone.system.setOnline);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(global.fetch).not.toHaveBeenCalled();
});

test('the locale follows the device', () => {
  const { getLocales, getCountry } = phone.system.modules.RNLocalize;
  getLocales.mockReturnValue([{ languageTag: 'uk-UA' }, { languageTag: 'pl-PL' }]);
  getCountry.mockReturnValue('PL');
  const locale = require('../../src/device/locale');
  expect(locale.deviceLanguageTags()).toEqual(['uk-UA', 'pl-PL']);
  expect(locale.deviceRegion()).toBe('PL');
  expect(locale.deviceTimeZone()).toBe('Europe/Berlin');
});

test("haptics respect Android's system setting", () => {
  require('../../src/device/haptics').confirmWithHaptics();
  expect(phone.system.modules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'notificationSuccess',
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
