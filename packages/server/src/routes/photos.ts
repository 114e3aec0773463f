import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { idSchema, WIRE_LIMITS } from '@expiry/core';

import { HttpError, parseInput } from '../errors';
import type { Services } from '../services';
import { findPhoto, savePhoto } from '../store/photos';

// The type comes from the first bytes, not from the sender, so that no page or script is served.
const SIGNATURES = Object.entries({
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
});

const addressSchema = z.object({ id: idSchema });
const uploadSchema = addressSchema.extend({ file: z.instanceof(Buffer, { error: 'Not a file' }) });

function imageType(bytes: Buffer): string {
  const start = bytes.toString('hex', 0, 12);
  const match = SIGNATURES.find(([, signature]) => signature.test(start));
  if (!match) throw new HttpError(415, 'A photo must be JPEG, PNG or WebP');
  return match[0];
}

async function readForm(request: FastifyRequest) {
  const form = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      form.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new HttpError(413, `A photo holds at most ${WIRE_LIMITS.photoBytes} bytes`);
    }
    throw new HttpError(400, 'The body must be a multipart form with one id and one file');
  }
  return Object.fromEntries(form);
}

export async function photoRoutes(app: FastifyInstance, { database }: Services) {
  app.removeAllContentTypeParsers();
  await app.register(multipart, {
    limits: { fileSize: WIRE_LIMITS.photoBytes, files: 1, fields: 4, fieldSize: 256 },
  });

  app.post('/photos', async request => {
    const { id, file } = parseInput(uploadSchema, await readForm(request));
    await savePhoto(database, request.account, { id, contentType: imageType(file), bytes: file });
    return { photoRemoteId: id };
  });

  app.get('/photos/:id', async (request, reply) => {
    const { id } = parseInput(addressSchema, request.params);
    const photo = await findPhoto(database, request.account, id);
    if (!photo) throw new HttpError(404, 'No such photo');
    return reply.type(photo.contentType).send(photo.bytes);
  });
}
