import * as z from 'zod';
import { idSchema, timestampSchema } from '@/schemas/primitives';

export const roleSchema = z.enum(['organizer', 'admin', 'guest']);

export const memberSchema = z.object({
  userId: z.string(),
  eventId: idSchema,
  partyId: idSchema,
  role: roleSchema,
  /** `true` after leaving or removal; the party's `status` tells which. */
  removed: z.boolean(),
  joinedAt: timestampSchema,
  shownName: z.string(),
  nameKey: z.string(),
  nameMark: z.int(),
  /** Whether the guest is going. */
  isGoing: z.boolean(),
  goingCompanionCount: z.int(),
});
export type Member = z.infer<typeof memberSchema>;
export type Role = Member['role'];
