import {
  onSnapshot,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import type { Path } from '@/domain/documentPaths';
import { getDocumentReference } from '@/lib/firebase/firestore';
import type { LiveObserver } from './liveResource';

// A snapshot from the SDK's memory cache is skipped: after a cold start without a connection it is empty.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function getFailureStatus({ code }: FirestoreError) {
  return code === 'permission-denied' ? 'denied' : 'error';
}

export function listenToDocument<Data>(
  path: Path<Data>,
  { onData, onFailure }: LiveObserver<Data | null>,
) {
  return onSnapshot(
    getDocumentReference(path),
    LISTEN_OPTIONS,
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onData(snapshot.data() ?? null);
    },
    (error) => onFailure(getFailureStatus(error)),
  );
}

/** Decodes only changed documents; the others keep their object identity across snapshots. */
export function listenToQuery<Data>(
  query: Query<Data>,
  { onData, onFailure }: LiveObserver<Data[]>,
) {
  const documents: Data[] = [];
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => {
      for (const { type, doc, oldIndex, newIndex } of snapshot.docChanges()) {
        if (type !== 'added') documents.splice(oldIndex, 1);
        if (type !== 'removed') documents.splice(newIndex, 0, doc.data());
      }
      if (!snapshot.metadata.fromCache) onData([...documents]);
    },
    (error) => onFailure(getFailureStatus(error)),
  );
}
