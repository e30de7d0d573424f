import type { EventPreview } from '@/schemas/event';

export type EmbeddedInvitation = { code: string; preview: EventPreview };
