import type { EventDraft } from '@/schemas/eventDraft';

/** Merges `patch` into the latest draft. */
export type DraftUpdater = (patch: Partial<EventDraft>) => void;

export type DraftEditorProps = { draft: EventDraft; onChange: DraftUpdater };
