import type { Settings } from '../settings';
import { loadAppleGrants } from './apple-grants';
import type { IdentityProviders } from './providers';
import { APPLE_ISSUER, createTokenCheck } from './tokens';

export const PROVIDER_URLS = {
  apple: APPLE_ISSUER,
  googleKeys: 'https://www.googleapis.com/oauth2/v3/certs',
};

export async function createRemoteProviders(
  settings: Settings,
  urls: typeof PROVIDER_URLS,
): Promise<IdentityProviders> {
  const appleClientIds = settings.APPLE_CLIENT_ID ? [settings.APPLE_CLIENT_ID] : [];
  const checks = {
    apple: createTokenCheck('apple', `${urls.apple}/auth/keys`, appleClientIds),
    google: createTokenCheck('google', urls.googleKeys, settings.GOOGLE_CLIENT_IDS),
  };
  const appleGrants = await loadAppleGrants(settings, urls.apple);

  return {
    async identify(provider, credentials, log) {
      const subject = await checks[provider](credentials);
      const code = credentials.authorizationCode;
      if (provider !== 'apple' || !code) return { provider, subject };
      // The token has proved who this is. The grant is only kept in order to revoke it later.
      const appleRefreshToken = await appleGrants?.exchangeCode(code, subject).catch(err => {
        log.warn({ err }, "Could not exchange Apple's authorization code");
        return undefined;
      });
      return { provider, subject, appleRefreshToken };
    },
    revokeAppleGrant: appleGrants?.revoke,
  };
}
