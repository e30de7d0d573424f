import { dequal } from 'dequal';
import { findOption } from '@/domain/event/questions';
import { RefusalError } from '@/domain/refusal';
import { dressCodeFieldsSchema } from '@/schemas/dressCode';
import {
  eventContentSchema,
  eventTimeSchema,
  menuSchema,
  venueSchema,
  type EventContent,
} from '@/schemas/event';
import type { Places } from '@/schemas/places';

export type ContentField = keyof EventContent;

/** Fields that make sense only together. Any other field is a group of its own. */
const LINKED_FIELDS: ContentField[][] = [
  eventTimeSchema.keyof().options,
  venueSchema.keyof().options,
  menuSchema.keyof().options,
  dressCodeFieldsSchema.keyof().options,
  ['currency', 'attendance', 'questions'],
];

const FIELD_GROUPS: ContentField[][] = [
  ...LINKED_FIELDS,
  ...eventContentSchema
    .keyof()
    .options.filter((field) => !LINKED_FIELDS.flat().includes(field))
    .map((field) => [field]),
];

function isGroupEqual(
  fields: ContentField[],
  first: EventContent,
  second: EventContent,
): boolean {
  return fields.every((field) => dequal(first[field], second[field]));
}

/**
 * Three-way merge of an edit from `previous` to `next` into `current`.
 * `conflicts` lists the fields of each group that both sides changed differently;
 * `content` holds the values of `next` for them.
 */
export function mergeEventEdit<Content extends EventContent>(
  current: Content,
  previous: EventContent,
  next: EventContent,
): { content: Content; conflicts: ContentField[] } {
  const editedGroups = FIELD_GROUPS.filter(
    (fields) => !isGroupEqual(fields, previous, next),
  );
  const conflicts = editedGroups
    .filter(
      (fields) =>
        !isGroupEqual(fields, current, previous) &&
        !isGroupEqual(fields, current, next),
    )
    .flat();
  const editedEntries = editedGroups
    .flat()
    .map((field) => [field, next[field]] as const);
  return {
    content: { ...current, ...Object.fromEntries(editedEntries) },
    conflicts,
  };
}

/** Refuses an edit that contradicts the places taken or the money declared. */
export function assertEditFitsPlaces(
  current: EventContent,
  next: EventContent,
  places: Places,
): void {
  if (places.isCurrencyLocked && next.currency !== current.currency)
    throw new RefusalError('currencyLocked');
  for (const [optionId, count] of Object.entries(places.takenCounts)) {
    const option = findOption(next, optionId)?.option;
    if (option && option.capacity !== null && option.capacity < count) {
      throw new RefusalError('capacityBelowTaken', {
        count,
        label: option.label,
      });
    }
  }
}
