import { useCallback, useState } from 'react';
import type { Party } from '@/schemas/party';

/** A `null` `paymentId` targets the whole party. */
type ReviewTarget = { partyId: string; paymentId: string | null };

/** Tracks the party or payment whose sheet is open, and clears it once it no longer exists. */
export function useReviewTarget(parties: Party[]) {
  const [target, setTarget] = useState<ReviewTarget | null>(null);
  const party = target
    ? parties.find(({ id }) => id === target.partyId)
    : undefined;
  const payment = party?.payments.find(({ id }) => id === target?.paymentId);
  if (target && (!party || (target.paymentId !== null && !payment)))
    setTarget(null);

  const openTarget = useCallback(
    (partyId: string, paymentId: string | null) =>
      setTarget({ partyId, paymentId }),
    [],
  );
  return { party, payment, openTarget, closeTarget: () => setTarget(null) };
}
