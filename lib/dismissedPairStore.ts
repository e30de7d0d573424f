import { createStore } from 'zustand/vanilla';
import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import { dismissedPairsSchema } from '@/schemas/panel';
import type { UserData } from './userData';

type DismissedPairState = {
  pairKeys: string[];
  dismissPair: (pairKey: string) => void;
};

const DISMISSED_PAIRS_RECORD = 'dismissedDuplicatePairs';

function createDismissedPairStore(userData: UserData | null) {
  const store = createStore<DismissedPairState>((setState, getState) => ({
    pairKeys: [],
    dismissPair(pairKey) {
      const pairKeys = [...getState().pairKeys, pairKey];
      setState({ pairKeys });
      // If the write fails, the pair is suggested again after a restart.
      void Promise.allSettled([
        userData?.storage.write(DISMISSED_PAIRS_RECORD, pairKeys),
      ]);
    },
  }));
  void userData?.storage
    .read(DISMISSED_PAIRS_RECORD, dismissedPairsSchema)
    .then(
      (storedKeys) =>
        storedKeys &&
        store.setState(({ pairKeys }) => ({
          pairKeys: [...storedKeys, ...pairKeys],
        })),
    );
  return store;
}

const signedOutStore = createDismissedPairStore(null);
const getUserStore = memoizeByIdentity((userData: UserData) =>
  createDismissedPairStore(userData),
);

export function getDismissedPairStore(userData: UserData | null) {
  return userData ? getUserStore(userData) : signedOutStore;
}
