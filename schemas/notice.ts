import * as z from 'zod';
import { dressCodeFieldsSchema } from '@/schemas/dressCode';
import {
  eventTimeSchema,
  menuSchema,
  reminderTopicSchema,
  venueSchema,
} from '@/schemas/event';
import { roleSchema } from '@/schemas/member';
import { idSchema, timestampSchema } from '@/schemas/primitives';

const menuOutlineSchema = z.object({
  menuType: menuSchema.shape.menuType,
  dishNames: z.array(z.string()),
});
export type MenuOutline = z.infer<typeof menuOutlineSchema>;

const eventChangeSchema = z.discriminatedUnion('topic', [
  z.object({
    topic: z.literal('time'),
    before: eventTimeSchema,
    after: eventTimeSchema,
  }),
  z.object({
    topic: z.literal('venue'),
    before: venueSchema,
    after: venueSchema,
  }),
  z.object({
    topic: z.literal('menu'),
    before: menuOutlineSchema,
    after: menuOutlineSchema,
  }),
  z.object({
    topic: z.literal('dressCode'),
    before: dressCodeFieldsSchema,
    after: dressCodeFieldsSchema,
  }),
  z.object({ topic: z.literal('paymentInstructions') }),
  z.object({ topic: z.literal('fullNameRequest'), reason: z.string() }),
]);
export type EventChange = z.infer<typeof eventChangeSchema>;

const noticeContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('update'),
    body: z.string().nullable(),
    changes: z.array(eventChangeSchema),
  }),
  z.object({
    kind: z.enum(['cancelled', 'reactivated']),
    body: z.string().nullable(),
  }),
  z.object({ kind: z.literal('reminder'), topic: reminderTopicSchema }),
  z.object({
    kind: z.literal('placeGranted'),
    personId: idSchema,
    label: z.string(),
  }),
  z.object({ kind: z.literal('chooseAgain'), prompts: z.array(z.string()) }),
  z.object({
    kind: z.literal('priceChanged'),
    beforeCents: z.int(),
    afterCents: z.int(),
  }),
  z.object({
    kind: z.literal('paymentRejected'),
    amountCents: z.int(),
    body: z.string().nullable(),
  }),
  z.object({
    kind: z.literal('roleChanged'),
    role: roleSchema,
  }),
  z.object({ kind: z.literal('accountDeleted'), amountCents: z.int() }),
]);
export type NoticeContent = z.infer<typeof noticeContentSchema>;

/** A Notice is data that holds no person's name; `describeNotice` formats it. */
export const noticeSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    /** The author's party id, or `null` for a Notice that the server originates. */
    authorId: idSchema.nullable(),
    /** `members`, `administrators`, or the id of the one party that it addresses. */
    audience: z.string(),
    sentAt: timestampSchema,
  })
  .and(noticeContentSchema);
export type Notice = z.infer<typeof noticeSchema>;
