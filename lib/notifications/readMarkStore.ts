import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import { advanceReadMarks } from '@/domain/notices/readMarks';
import type { UserData } from '@/lib/userData';
import type { Notice } from '@/schemas/notice';
import { readMarksSchema, type ReadMarks } from '@/schemas/notificationRecords';

export type ReadMarkState = {
  /** `null` while signed out, and until the stored marks have loaded. */
  readMarks: ReadMarks | null;
  markNoticesRead: (notices: Notice[]) => void;
};

const READ_MARKS_RECORD = 'noticeReadMarks';

const signedOutStore = createStore<ReadMarkState>(() => ({
  readMarks: null,
  markNoticesRead: () => undefined,
}));
const getUserStore = memoizeByIdentity(createReadMarkStore);

function createReadMarkStore({ storage }: UserData): StoreApi<ReadMarkState> {
  const store = createStore<ReadMarkState>((setState, getState) => ({
    readMarks: null,
    markNoticesRead(notices) {
      const previousMarks = getState().readMarks;
      if (!previousMarks) return;
      const readMarks = advanceReadMarks(previousMarks, notices);
      if (dequal(readMarks, previousMarks)) return;
      setState({ readMarks });
      // If the write fails, the Notices show as unread again after a restart.
      void Promise.allSettled([storage.write(READ_MARKS_RECORD, readMarks)]);
    },
  }));
  void storage
    .read(READ_MARKS_RECORD, readMarksSchema)
    .then((readMarks = {}) => store.setState({ readMarks }));
  return store;
}

export function getReadMarkStore(
  userData: UserData | null,
): StoreApi<ReadMarkState> {
  return userData ? getUserStore(userData) : signedOutStore;
}
