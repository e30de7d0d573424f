import { useState } from 'react';
import { useLikelyDuplicates } from '@/hooks/useLikelyDuplicates';
import type { Party } from '@/schemas/party';

/**
 * The state of the merge sheet of one party. A merge deletes one of the two
 * parties; if that is `partyId`, `party` becomes the survivor.
 */
export function usePartyMerge(parties: Party[], partyId: string) {
  const { duplicates, dismissDuplicate } = useLikelyDuplicates(parties);
  const [isOpen, setIsOpen] = useState(false);
  const [otherPartyId, selectOtherParty] = useState<string | null>(null);
  const otherParty = parties.find(({ id }) => id === otherPartyId);
  const party = parties.find(({ id }) => id === partyId) ?? otherParty;
  const hasMerged =
    otherPartyId !== null && (!otherParty || otherParty === party);

  return {
    party,
    otherParty,
    likelyDuplicates: parties.filter(({ id }) =>
      duplicates.get(partyId)?.includes(id),
    ),
    isOpen: isOpen && !hasMerged,
    dismissDuplicate,
    selectOtherParty,
    openSheet(suggestedPartyId: string | null) {
      selectOtherParty(suggestedPartyId);
      setIsOpen(true);
    },
    cancelMerge() {
      selectOtherParty(null);
      setIsOpen(false);
    },
    /** Keeps `otherParty`, because the reply can arrive before the snapshot. */
    finishMerge: () => setIsOpen(false),
  };
}

export type PartyMerge = ReturnType<typeof usePartyMerge>;
