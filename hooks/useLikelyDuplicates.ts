import { useMemo } from 'react';
import { useStore } from 'zustand';
import { findLikelyDuplicates, getPairKey } from '@/domain/panel/duplicates';
import { getDismissedPairStore } from '@/lib/dismissedPairStore';
import type { Party } from '@/schemas/party';
import { useUserData } from './useUserData';

export function useLikelyDuplicates(parties: Party[]) {
  const { pairKeys, dismissPair } = useStore(
    getDismissedPairStore(useUserData()),
  );
  return {
    duplicates: useMemo(
      () => findLikelyDuplicates(parties, pairKeys),
      [parties, pairKeys],
    ),
    dismissDuplicate: (first: Party, second: Party) =>
      dismissPair(getPairKey(first, second)),
  };
}
