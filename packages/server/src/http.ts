import { STATUS_CODES } from 'node:http';

import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';

import { WIRE_LIMITS } from '@expiry/core';

import type { Database } from './database/schema';
import { HttpError } from './errors';

const REQUEST_TIMEOUT_MS = 5 * 60_000;
const SHUTDOWN_GRACE_MS = 10_000;
const DISK_FULL_CODES = ['SQLITE_FULL', '53100'];

export interface RunningServer {
  url: string;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

interface HttpOptions {
  database: Database;
  logLevel: string;
  trustProxy?: string[];
}

/** Leaves out a driver's other fields, which can quote the row that failed. */
function loggableError(error: FastifyError) {
  const { name: type, code, message, stack = '', cause } = error;
  return { type, code, message, stack, cause: cause instanceof Error ? cause.message : undefined };
}

function publicError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  if (DISK_FULL_CODES.includes(error.code)) return new HttpError(507, "The server's disk is full");
  const { statusCode = 500, message } = error;
  return new HttpError(statusCode, statusCode < 500 ? message : 'The server failed. Try again');
}

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, message } = publicError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  return reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });
}

/** A server with no routes yet. It closes the database when it closes. */
export function createHttpServer({ database, logLevel, trustProxy }: HttpOptions): FastifyInstance {
  const app = Fastify({
    logger: { level: logLevel, serializers: { err: loggableError } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: WIRE_LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  app.setErrorHandler(sendError);
  app.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'Request');
  });
  app.addHook('preClose', async () => {
    // A connection that is busy now would otherwise be kept alive after its reply.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    app.server.once('close', () => [sweep, deadline].forEach(clearTimeout));
  });
  app.addHook('onClose', () => database.close());
  return app;
}

export async function listen(
  app: FastifyInstance,
  address: { host: string; port: number },
): Promise<RunningServer> {
  try {
    return { url: await app.listen(address), close: async () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
