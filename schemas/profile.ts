import * as z from 'zod';
import { LANGUAGES } from '@/constants/languages';
import { FORMAT_VERSION } from '@/constants/storageFormat';
import { idSchema, timestampSchema } from '@/schemas/primitives';
import { nameSchema, optionalNameSchema } from '@/schemas/text';

/** The answer to "What should we call you?". */
export const nameChoiceSchema = z.object({
  name: nameSchema,
  isNickname: z.boolean(),
});
export type NameChoice = z.infer<typeof nameChoiceSchema>;

export const profileNamesSchema = z.object({
  /** Empty for a user who has given only a nickname. */
  fullName: optionalNameSchema.transform((name) => name ?? ''),
  nickname: optionalNameSchema,
  showNickname: z.boolean(),
});
export type ProfileNames = z.infer<typeof profileNamesSchema>;

/** How a user appears in one event. A `null` field follows the profile. */
export const appearanceSchema = z.object({
  showNickname: z.boolean().nullable(),
  nickname: optionalNameSchema,
  /** Consent for this event's administrators to see the full name. */
  shareFullName: z.boolean(),
});
export type Appearance = z.infer<typeof appearanceSchema>;

export const profileSchema = profileNamesSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  authUid: z.string(),
  isAnonymous: z.boolean(),
  language: z.enum(LANGUAGES),
  pushToken: z.string().nullable(),
  /** One entry for each event that holds a member document of this user. */
  appearances: z.record(idSchema, appearanceSchema),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const contactRecordSchema = z.object({
  kind: z.enum(['phone', 'email']),
  value: z.string().nullable(),
  isShared: z.boolean(),
  /** The events that the user is an active member of. Written by the server. */
  eventIds: z.array(idSchema),
});
export type ContactRecord = z.infer<typeof contactRecordSchema>;
export type ContactKind = ContactRecord['kind'];
