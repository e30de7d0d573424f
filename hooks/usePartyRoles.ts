import { useCallback } from 'react';
import { useLive } from '@/hooks/useLive';
import { liveSources } from '@/lib/live/sources';
import type { Role } from '@/schemas/member';
import type { Party } from '@/schemas/party';

/** Returns a function that gives the role of a party's guest, from the membership records. */
export function usePartyRoles(eventId: string): (party: Party) => Role {
  const administrators = useLive(liveSources.administrators(eventId)).data;
  return useCallback(
    (party) =>
      administrators?.find(({ partyId }) => partyId === party.id)?.role ??
      'guest',
    [administrators],
  );
}
