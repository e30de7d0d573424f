import {
  mergeEventEdit,
  type ContentField,
} from '@/domain/event/mergeEventEdit';
import type { EventContent } from '@/schemas/event';

/** One field of each group that `mergeEventEdit` compares and that the editors change. */
const CONFLICT_FIELDS = [
  'title',
  'emoji',
  'startsAt',
  'venueName',
  'menuType',
  'dressCode',
  'questions',
  'paymentInstructions',
  'hostNote',
  'schedule',
] as const satisfies ContentField[];

export type ConflictField = (typeof CONFLICT_FIELDS)[number];
/** An edit from `previous` to `next`, made while another administrator saved `current`. */
export type EditConflict = Record<
  'current' | 'previous' | 'next',
  EventContent
>;
export type ConflictResolution = 'mine' | 'theirs';

export function listConflictFields({
  current,
  previous,
  next,
}: EditConflict): ConflictField[] {
  const { conflicts } = mergeEventEdit(current, previous, next);
  return CONFLICT_FIELDS.filter((field) => conflicts.includes(field));
}

/** Applies the edit from `previous` to `next` to `current`. `resolution` decides only the conflicting fields. */
export function resolveConflicts(
  { current, previous, next }: EditConflict,
  resolution: ConflictResolution,
): EventContent {
  const { content, conflicts } = mergeEventEdit(current, previous, next);
  if (resolution === 'mine') return content;
  return {
    ...content,
    ...Object.fromEntries(
      conflicts.map((field) => [field, current[field]] as const),
    ),
  };
}
