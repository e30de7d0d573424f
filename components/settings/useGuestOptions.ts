import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { toRefusal } from '@/domain/refusal';
import { callFunction } from '@/lib/firebase/callFunction';
import {
  eventContentSchema,
  type EventContent,
  type EventRecord,
} from '@/schemas/event';
import type { Refusal } from '@/schemas/refusal';

const OPTION_FIELDS = [
  'isJoiningOpen',
  'isGuestListHidden',
  'companionLimit',
  'fullNameRequest',
] as const;

type GuestOptions = Pick<EventContent, (typeof OPTION_FIELDS)[number]>;

export function saveEventFields(
  event: EventRecord,
  fields: Partial<EventContent>,
) {
  const previous = eventContentSchema.parse(event);
  return callFunction('updateEvent', {
    eventId: event.id,
    previous,
    next: { ...previous, ...fields },
  });
}

/** Applies each change optimistically and saves the changes in order. A failed save restores the stored values. */
export function useGuestOptions(event: EventRecord) {
  const [saveMutex] = useState(() => new Mutex());
  const [pendingOptions, setPendingOptions] =
    useState<Partial<GuestOptions> | null>(null);
  const [pendingSaveCount, setPendingSaveCount] = useState(0);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const shownEvent = { ...event, ...pendingOptions };

  const isStored = OPTION_FIELDS.every(
    (field) => shownEvent[field] === event[field],
  );
  if (pendingOptions && pendingSaveCount === 0 && isStored)
    setPendingOptions(null);

  async function saveOptions(options: Partial<GuestOptions>) {
    setRefusal(null);
    setPendingOptions({ ...pendingOptions, ...options });
    setPendingSaveCount((count) => count + 1);
    try {
      await saveMutex.runExclusive(() => saveEventFields(shownEvent, options));
    } catch (error) {
      setRefusal(toRefusal(error));
      setPendingOptions(null);
    } finally {
      setPendingSaveCount((count) => count - 1);
    }
  }

  const options: GuestOptions = shownEvent;
  return { options, saveOptions, refusal };
}
