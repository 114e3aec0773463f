import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import type { Settings } from '../settings';
import { APPLE_ISSUER } from './tokens';

// Well within the app's own wait for the sign-in or deletion that this call is part of.
const TIMEOUT_MS = 5000;

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** Apple's token and revoke calls, or nothing if Apple's key is not configured. */
export async function loadAppleGrants(settings: Settings, baseUrl: string) {
  const { APPLE_CLIENT_ID: clientId, APPLE_TEAM_ID: teamId } = settings;
  const { APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: pem } = settings;
  if (!teamId && !keyId && !pem) return undefined;
  if (!clientId || !teamId || !keyId || !pem) {
    throw new Error(
      "Apple's key needs all of APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY",
    );
  }
  const key = await importPKCS8(pem.replaceAll('\\n', '\n').trim(), 'ES256').catch(() => {
    throw new Error("APPLE_PRIVATE_KEY: Must be the text of Apple's .p8 file");
  });

  const call = async (path: string, fields: Record<string, string>) => {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(key);
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(
        `Apple answered ${response.status}: ${(await response.text()).slice(0, 200)}`,
      );
    }
    return response;
  };

  return {
    async exchangeCode(code: string, subject: string): Promise<string> {
      const response = await call('/auth/token', { code, grant_type: 'authorization_code' });
      const grant = grantSchema.parse(await response.json());
      if (decodeJwt(grant.id_token).sub !== subject) throw new Error("The code is another user's");
      return grant.refresh_token;
    },

    async revoke(refreshToken: string): Promise<void> {
      await call('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
