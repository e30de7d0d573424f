import * as z from 'zod';
import { paymentSchema } from '@/schemas/payment';
import { idSchema, timestampSchema } from '@/schemas/primitives';

export const attendingSchema = z.enum(['unknown', 'yes', 'no']);
export type Attending = z.infer<typeof attendingSchema>;

const personSchema = z.object({
  id: idSchema,
  isSelf: z.boolean(),
  /** The shown name; never a hidden full name. */
  name: z.string(),
  attending: attendingSchema,
  /** Empty unless `attending` is `yes`. */
  answers: z.array(
    z.object({
      optionId: idSchema,
      questionId: idSchema,
      createdAt: timestampSchema,
    }),
  ),
  /** Free-text answers by question id. */
  texts: z.record(idSchema, z.string()),
  /** Waiting-list entries. A lower ticket is served first. */
  waiting: z.array(z.object({ optionId: idSchema, ticket: z.int() })),
});
export type Person = z.infer<typeof personSchema>;

export const commandStampSchema = z.object({
  deviceId: idSchema,
  sequence: z.int().min(1),
});
export type CommandStamp = z.infer<typeof commandStampSchema>;

/** One guest and their companions. `id` also names the guest in shared records. */
export const partySchema = z.object({
  id: idSchema,
  /** Short text for a bank transfer's concept; unique in the event. */
  reference: z.string(),
  /** References of the parties merged into this one, which a transfer may still quote. */
  formerReferences: z.array(z.string()),
  /** A party that left or was removed stays for the sake of its payments. */
  status: z.enum(['active', 'left', 'removed']),
  /** `false` for a party that an administrator added and nobody has claimed. */
  hasMember: z.boolean(),
  nameKey: z.string(),
  /** Distinguishes parties with the same `nameKey`, starting at 1. */
  nameMark: z.int(),
  /** Present only while the guest lets this event's administrators see it. */
  sharedFullName: z.string().nullable(),
  /** Overrides the event's `companionLimit`. */
  companionLimit: z.int().nullable(),
  /** The guest first, then the companions. */
  persons: z.tuple([personSchema], personSchema),
  payments: z.array(paymentSchema),
  /** Indexed copy of every ticket in `persons`. */
  waitingTickets: z.array(z.int()),
  /** The last command applied for each device, most recent last. */
  appliedStamps: z.array(commandStampSchema),
  createdAt: timestampSchema,
});
export type Party = z.infer<typeof partySchema>;
