import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import {
  partyCommandSchema,
  paymentItemSchema,
  paymentReviewSchema,
} from '@/schemas/commands';
import {
  eventContentSchema,
  reminderTopicSchema,
  type EventPreview,
} from '@/schemas/event';
import type { Notice } from '@/schemas/notice';
import { attendingSchema, commandStampSchema } from '@/schemas/party';
import { idSchema } from '@/schemas/primitives';
import {
  appearanceSchema,
  nameChoiceSchema,
  profileNamesSchema,
  type ProfileNames,
} from '@/schemas/profile';
import {
  createOptionalParagraphSchema,
  createParagraphSchema,
  nameSchema,
} from '@/schemas/text';

const eventTarget = z.object({ eventId: idSchema });
const partyTarget = eventTarget.extend({ partyId: idSchema });
const codeSchema = z.string().max(LIMITS.urlLength);
const linkTokenSchema = z.string().max(100);

export const messageSchema = createParagraphSchema(LIMITS.messageLength);
export const optionalMessageSchema = createOptionalParagraphSchema(
  LIMITS.messageLength,
);

/** The input of every callable function, by name. */
export const callableSchemas = {
  checkConnection: z.object({}),

  /** `eventId` comes from the draft, so a repeated call yields the same event. */
  createEvent: z.object({
    eventId: z.uuid(),
    content: eventContentSchema,
    nameChoice: nameChoiceSchema,
  }),
  /** `previous` is the content that the editor started from. */
  updateEvent: eventTarget.extend({
    previous: eventContentSchema,
    next: eventContentSchema,
  }),
  setEventStatus: eventTarget.extend({
    status: z.enum(['active', 'cancelled']),
    message: optionalMessageSchema,
  }),
  replaceCode: eventTarget,
  deleteEvent: eventTarget,
  /** `noticeId` comes from the client, so a repeated call sends one Notice. */
  sendUpdate: eventTarget.extend({ noticeId: idSchema, body: messageSchema }),
  sendReminder: eventTarget.extend({ topic: reminderTopicSchema }),

  lookupEvent: z.object({ code: codeSchema }),
  joinEvent: z.object({
    code: codeSchema,
    nameChoice: nameChoiceSchema,
    attending: z.enum([...attendingSchema.options, 'waiting']),
  }),
  leaveEvent: eventTarget,
  createPersonalLink: partyTarget,
  lookupPersonalLink: z.object({ token: linkTokenSchema }),
  claimParty: z.object({
    token: linkTokenSchema,
    nameChoice: nameChoiceSchema,
  }),

  /** A `null` `partyId` means the caller's own party. The outbox sets `stamp`. */
  submitAnswer: eventTarget.extend({
    partyId: idSchema.nullable(),
    command: partyCommandSchema,
    stamp: commandStampSchema.nullable(),
  }),
  reviewPayments: eventTarget.extend({
    review: paymentReviewSchema,
    items: z
      .array(paymentItemSchema.extend({ partyId: idSchema }))
      .min(1)
      .max(LIMITS.paymentsPerReview),
  }),

  /** Each `partyId` comes from the client, so a repeated call adds nobody twice. */
  addParties: eventTarget.extend({
    attending: attendingSchema,
    parties: z
      .array(
        z.object({
          partyId: z.uuid(),
          name: nameSchema,
          companionNames: z.array(nameSchema).max(LIMITS.companionsPerParty),
          unnamedCompanionCount: z.int().min(0).max(LIMITS.companionsPerParty),
        }),
      )
      .min(1)
      .max(LIMITS.partiesPerImport),
  }),
  removeParty: partyTarget,
  mergeParties: partyTarget.extend({ duplicatePartyId: idSchema }),
  setCompanionLimit: partyTarget.extend({
    companionLimit: z.int().min(0).max(LIMITS.companionsPerParty).nullable(),
  }),
  setRole: partyTarget.extend({ role: z.enum(['admin', 'guest']) }),

  updateProfile: profileNamesSchema,
  setAppearance: eventTarget.extend({ appearance: appearanceSchema }),
  /** Called by the anonymous user, with an ID token of the account to merge into. */
  mergeAccounts: z.object({ accountIdToken: z.string().min(1).max(8192) }),
  deleteAccount: z.object({}),
};

export type CallableName = keyof typeof callableSchemas;
export const CALLABLE_NAMES = Object.keys(callableSchemas) as CallableName[];
export type CallableInput<Name extends CallableName> = z.output<
  (typeof callableSchemas)[Name]
>;

export type InvitationLookup = {
  preview: EventPreview;
  /** Set when the caller is already an active member. */
  joinedEventId: string | null;
  /** The caller's own names, so that Join needs no Firestore client. */
  callerNames: ProfileNames | null;
};

type CallableOutputs = {
  createEvent: { eventId: string; code: string };
  updateEvent: { notice: Notice | null };
  setEventStatus: { notice: Notice | null };
  sendUpdate: { notice: Notice };
  replaceCode: { code: string };
  lookupEvent: InvitationLookup;
  lookupPersonalLink: InvitationLookup & {
    isOwnParty: boolean;
    partyName: string;
    companionCount: number;
  };
  joinEvent: { eventId: string };
  claimParty: { eventId: string };
  createPersonalLink: { token: string; expiresAt: number };
};

export type CallableOutput<Name extends CallableName> =
  Name extends keyof CallableOutputs ? CallableOutputs[Name] : null;
