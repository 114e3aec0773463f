import type { FastifyInstance } from 'fastify';

import type { Services } from '../services';
import { closeSession, eraseAccount } from '../store/accounts';
import { bearerToken } from './access';

export async function accountRoutes(app: FastifyInstance, { database, providers }: Services) {
  // These calls have no body, but HTTP clients label an empty one in various ways.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: 1024 }, async () => undefined);

  app.post('/auth/sign-out', async (request, reply) => {
    await closeSession(database, bearerToken(request));
    return reply.code(204).send();
  });

  app.delete('/account', async (request, reply) => {
    const appleRefreshToken = await eraseAccount(database, request.account);
    if (appleRefreshToken) {
      // An outage at Apple must not keep anyone from erasing their data.
      await providers
        .revokeAppleGrant?.(appleRefreshToken)
        .catch(err => request.log.warn({ err }, "Could not revoke Apple's grant"));
    }
    return reply.code(204).send();
  });
}
