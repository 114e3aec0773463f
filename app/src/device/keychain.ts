import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'app.expirytracker.session';

export async function readSessionToken(): Promise<string | null> {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
}

export async function saveSessionToken(token: string): Promise<void> {
  // A token belongs to one device, so it must not travel in a backup.
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  const saved = await setGenericPassword('session', token, { service, accessible });
  if (!saved) throw new Error('The keychain did not store the session token');
}

export async function clearSessionToken(): Promise<void> {
  await resetGenericPassword({ service });
}
