import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createDuplicateFinder, getPairKey } from '@/domain/panel/duplicates';
import { useUserData } from '@/hooks/useUserData';
import { getDismissedPairStore } from '@/lib/dismissedPairStore';
import type { Party } from '@/schemas/party';

export function useLikelyDuplicates(parties: Party[]) {
  const { pairKeys, dismissPair } = useStore(
    getDismissedPairStore(useUserData()),
  );
  const findDuplicates = useMemo(
    () => createDuplicateFinder(pairKeys),
    [pairKeys],
  );
  return {
    duplicates: findDuplicates(parties),
    dismissDuplicate: (first: Party, second: Party) =>
      dismissPair(getPairKey(first, second)),
  };
}
