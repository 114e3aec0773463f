import { z } from 'zod';

import { idSchema, instantSchema, type RecordOf, type Table } from './records';

export const WIRE_LIMITS = {
  recordsPerPush: 2000,
  recordsPerPull: 2000,
  bodyBytes: 8 * 1024 * 1024,
  photoBytes: 8 * 1024 * 1024,
};

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

export type Change = {
  [T in Table]: { table: T; recordId: string; op: 'upsert' | 'delete'; payload: RecordOf<T> };
}[Table];

export const credentialsSchema = z.object({
  token: z.string().min(1).max(8192),
  nonce: z.string().max(256).optional(),
  authorizationCode: z.string().max(1024).optional(),
});
export type Credentials = z.output<typeof credentialsSchema>;

export const sessionSchema = z.object({
  userId: z.string().min(1),
  sessionToken: z.string().min(1),
  provider: z.enum(PROVIDERS),
  accountEpoch: z.string().min(1),
});
export type Session = z.output<typeof sessionSchema>;

export const pushReplySchema = z.object({
  accepted: z.array(z.string()),
  rejected: z.array(z.object({ recordId: z.string(), reason: z.string() })),
});
export type PushReply = z.output<typeof pushReplySchema>;

export const pullReplySchema = z.object({
  changes: z.array(z.unknown()),
  cursor: instantSchema,
  hasMore: z.boolean(),
  serverTime: instantSchema,
});

export const photoReplySchema = z.object({ photoRemoteId: idSchema });
