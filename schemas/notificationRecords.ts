import * as z from 'zod';
import { idSchema, timestampSchema } from '@/schemas/primitives';

/** For each event id, the `sentAt` of the newest Notice read on this device. */
export const readMarksSchema = z.record(idSchema, timestampSchema);
export type ReadMarks = z.infer<typeof readMarksSchema>;

export const permissionRequestSchema = z.object({
  requestedAt: timestampSchema,
});

/** The `data` of a system notification that opens an event. */
export const notificationDataSchema = z.object({ eventId: idSchema });
