import * as z from 'zod';
import { idSchema } from '@/schemas/primitives';

/** An event's counters. Every member reads them, so they identify nobody. */
export const placesSchema = z.object({
  /** Places taken by option id; an absent option has none taken. */
  takenCounts: z.record(idSchema, z.int()),
  /** Waiting-list tickets by option id, in ascending order. */
  queues: z.record(idSchema, z.array(z.int())),
  nextTicket: z.int(),
  nextPartyNumber: z.int(),
  /** Persons in active parties, going or not. */
  personCount: z.int(),
  isCurrencyLocked: z.boolean(),
});
export type Places = z.infer<typeof placesSchema>;
