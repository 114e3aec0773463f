import type { FastifyInstance } from 'fastify';

import { HttpError } from '../errors';
import type { Services } from '../services';
import { identifyAndThrottle, type RateLimits, requireAccount } from './access';
import { accountRoutes } from './account';
import { photoRoutes } from './photos';
import { signInRoutes } from './sign-in';
import { syncRoutes } from './sync';

export interface ApiOptions extends Services {
  rateLimits: RateLimits;
}

export async function apiRoutes(app: FastifyInstance, { rateLimits, ...services }: ApiOptions) {
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });

  app.get('/health', async () => {
    try {
      await services.database.read.selectFrom('schema_version').select('version').execute();
    } catch (cause) {
      throw new HttpError(503, 'The database cannot be reached', { cause });
    }
    return { status: 'ok' };
  });

  await app.register(async throttled => {
    await identifyAndThrottle(throttled, services.database, rateLimits);
    await throttled.register(signInRoutes, services);
    await throttled.register(async signedIn => {
      signedIn.addHook('onRequest', requireAccount);
      for (const routes of [accountRoutes, syncRoutes, photoRoutes]) {
        await signedIn.register(routes, services);
      }
    });
  });
}
