import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Database } from '../database/schema';
import { notSignedIn } from '../errors';
import { findAccount } from '../store/accounts';

declare module 'fastify' {
  interface FastifyRequest {
    /** The epoch of the caller's account. Empty without a valid session. */
    account: string;
  }
}

/** Requests a minute. */
export interface RateLimits {
  perAccount: number;
  perAnonymousAddress: number;
}

// A first sync of 20,000 items with a photo each takes about 20,500 requests in all.
export const DEFAULT_RATE_LIMITS: RateLimits = { perAccount: 60_000, perAnonymousAddress: 300 };

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Signed-in callers are counted by account, so those behind one proxy don't share a limit. */
export async function identifyAndThrottle(
  app: FastifyInstance,
  database: Database,
  limits: RateLimits,
) {
  await app.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    keyGenerator: request => request.account || normalizeIP(request.ip),
    max: request => (request.account ? limits.perAccount : limits.perAnonymousAddress),
  });
  app.decorateRequest('account', '');
  app.addHook('onRequest', async request => {
    const token = bearerToken(request);
    if (token) request.account = (await findAccount(database, token)) ?? '';
  });
  app.addHook('onRequest', app.rateLimit());
}

export async function requireAccount(request: FastifyRequest) {
  if (!request.account) throw notSignedIn();
}
