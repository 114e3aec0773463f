import { z } from 'zod';

import { type Change, payloadSchemas, type PushReply, TABLES } from '@expiry/core';

import { describeIssue } from './errors';

const envelopeSchema = z.object({
  table: z.enum(TABLES),
  recordId: z.string(),
  op: z.enum(['upsert', 'delete']),
  payload: z.unknown(),
});
const namedSchema = envelopeSchema.pick({ recordId: true });

/** Returns the change in its stored form, or the reason for rejecting it. */
function checkChange(entry: unknown): Change | string {
  const envelope = envelopeSchema.safeParse(entry);
  if (!envelope.success) return describeIssue(envelope.error);
  const { table, recordId, op } = envelope.data;
  const parsed = payloadSchemas[table].safeParse(envelope.data.payload);
  if (!parsed.success) return describeIssue(parsed.error);
  const payload = parsed.data;
  if (payload.id !== recordId) return 'id: Differs from recordId';
  if (!('deleted' in payload)) {
    if (op === 'delete') return 'op: Usage events cannot be deleted';
    return { table, recordId, op, payload } as Change;
  }
  payload.deleted ||= op === 'delete';
  return { table, recordId, op: payload.deleted ? 'delete' : 'upsert', payload } as Change;
}

export function checkChanges(entries: unknown[]) {
  const valid: Change[] = [];
  const rejected: PushReply['rejected'] = [];
  for (const entry of entries) {
    const outcome = checkChange(entry);
    if (typeof outcome !== 'string') valid.push(outcome);
    else
      rejected.push({
        recordId: namedSchema.safeParse(entry).data?.recordId ?? '',
        reason: outcome,
      });
  }
  return { valid, rejected };
}
