import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { type PushReply, WIRE_LIMITS } from '@expiry/core';

import { checkChanges } from '../check-changes';
import { HttpError, parseInput } from '../errors';
import type { Services } from '../services';
import { readPage, saveChanges } from '../store/records';
import { limitJsonValues } from './json-body';

// Several times what records have, which leaves room for fields that a newer app adds.
const VALUES_PER_PUSH = WIRE_LIMITS.recordsPerPush * 100;

const pullQuerySchema = z.object({ since: z.iso.datetime().transform(Date.parse).default(0) });

export async function syncRoutes(app: FastifyInstance, { database }: Services) {
  limitJsonValues(app, VALUES_PER_PUSH);

  app.post('/sync/push', async ({ body, account }): Promise<PushReply> => {
    if (!Array.isArray(body)) throw new HttpError(400, 'The body must be a JSON array of changes');
    if (body.length > WIRE_LIMITS.recordsPerPush) {
      throw new HttpError(413, `A push holds at most ${WIRE_LIMITS.recordsPerPush} records`);
    }
    const { valid, rejected } = checkChanges(body);
    await saveChanges(database, account, valid);
    return { accepted: valid.map(change => change.recordId), rejected };
  });

  app.get('/sync/pull', async (request, reply) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    const page = await readPage(database, request.account, since);
    const cursor = new Date(page.cursor).toISOString();
    const serverTime = new Date().toISOString();
    reply.type('application/json; charset=utf-8');
    return `{"changes":[${page.changesJson.join()}],"cursor":"${cursor}","hasMore":${page.hasMore},"serverTime":"${serverTime}"}`;
  });
}
