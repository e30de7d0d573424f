import * as z from 'zod';
import { partyCommandSchema } from '@/schemas/commands';
import { commandStampSchema } from '@/schemas/party';
import { idSchema } from '@/schemas/primitives';
import { refusalSchema } from '@/schemas/refusal';

export const outboxItemSchema = z.object({
  stamp: commandStampSchema,
  /** Epoch milliseconds, made strictly increasing. Items are sent in this order. */
  order: z.number(),
  eventId: idSchema,
  command: partyCommandSchema,
  /** Identifies a refused command even after its person or question is deleted. */
  subject: z.object({ personName: z.string(), prompt: z.string() }),
  /**
   * `sent` items wait for a snapshot that shows their stamp. `refused` ones are
   * rolled back. `parked` ones failed with a server fault and wait for Retry or Discard.
   */
  status: z.enum(['queued', 'sent', 'refused', 'parked']),
  refusal: refusalSchema.nullable(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;
