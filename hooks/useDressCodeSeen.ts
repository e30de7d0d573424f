import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useUserData } from '@/hooks/useUserData';
import type { EventRecord } from '@/schemas/event';
import { timestampSchema } from '@/schemas/primitives';

/** Each record holds the `dressCodeChangedAt` last seen, so the device's clock plays no part. */
const RECORD_PREFIX = 'dressCodeSeen/';

/** Whether the dress code has changed since the member joined and last opened it on this device. */
export function useIsDressCodeUpdated({ event, member }: MemberEvent): boolean {
  const storage = useUserData()?.storage;
  const [seenChangeAt, setSeenChangeAt] = useState(Infinity);

  useFocusEffect(
    useCallback(() => {
      void storage
        ?.read(RECORD_PREFIX + event.id, timestampSchema)
        .then((time) => setSeenChangeAt(time ?? 0));
    }, [storage, event.id]),
  );

  return (
    (event.dressCodeChangedAt ?? 0) > Math.max(member.joinedAt, seenChangeAt)
  );
}

/** Records the dress code as seen while the calling screen is focused. */
export function useMarkDressCodeSeen({
  id,
  dressCodeChangedAt,
}: EventRecord): void {
  const storage = useUserData()?.storage;

  useFocusEffect(
    useCallback(() => {
      if (dressCodeChangedAt === null) return;
      // If the write fails, the card only keeps its "Updated" badge.
      void Promise.allSettled([
        storage?.write(RECORD_PREFIX + id, dressCodeChangedAt),
      ]);
    }, [storage, id, dressCodeChangedAt]),
  );
}
