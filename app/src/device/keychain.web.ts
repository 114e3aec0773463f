// A browser has no keychain; the origin's own storage is the nearest thing.
const TOKEN_KEY = 'expiry-tracker.session-token';

export async function readSessionToken(): Promise<string | null> {
  return localStorage.getItem(TOKEN_KEY);
}

export async function saveSessionToken(token: string): Promise<void> {
  localStorage.setItem(TOKEN_KEY, token);
}

export async function clearSessionToken(): Promise<void> {
  localStorage.removeItem(TOKEN_KEY);
}
