import { FirebaseError } from 'firebase/app';
import {
  collection,
  collectionGroup,
  disableNetwork,
  doc,
  enableNetwork,
  initializeFirestore,
  onSnapshot,
  runTransaction,
  setLogLevel,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase/firestore';
import type { Path } from '@/domain/documentPaths';
import { RefusalError } from '@/domain/refusal';
import { getClient } from './client';

let firestore: Firestore | null = null;

function getDatabase(): Firestore {
  if (!firestore) {
    // The SDK logs every lost connection as an error. The app shows it as the Offline banner.
    setLogLevel('silent');
    firestore = initializeFirestore(
      getClient().app,
      getClient().firestoreSettings,
    );
  }
  return firestore;
}

// The casts below attach the stored type, which functions and security rules guarantee.

export function getDocumentReference<Data>(path: Path<Data>) {
  return doc(getDatabase(), path) as DocumentReference<Data>;
}

export function getCollectionQuery<Data>(path: Path<Data>) {
  return collection(getDatabase(), path) as Query<Data>;
}

export function getCollectionGroupQuery<Data>(collectionId: string) {
  return collectionGroup(getDatabase(), collectionId) as Query<Data>;
}

/** Awaits a Firestore request, and rethrows its failure as a `RefusalError`. */
export async function translateFailure<Result>(
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    throw new RefusalError(
      error.code === 'permission-denied' ? 'accessDenied' : 'network',
    );
  }
}

/**
 * Writes through a transaction, which fails when offline. A plain write would
 * look saved on this device while the server still held the old value.
 */
export async function commitWrite(
  write: (transaction: Transaction) => void,
): Promise<void> {
  await translateFailure(
    runTransaction(getDatabase(), async (transaction) => write(transaction), {
      maxAttempts: 1,
    }),
  );
}

/** Skips the SDK's reconnect backoff, which grows to a minute. */
export async function restartFirestoreNetwork(): Promise<void> {
  await disableNetwork(getDatabase());
  await enableNetwork(getDatabase());
}

export function watchListenerHealth<Data>(
  query: Query<Data>,
  onChange: (isCurrent: boolean) => void,
): () => void {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    ({ metadata }) => onChange(!metadata.fromCache),
    // A listener error is a reply from the server.
    () => onChange(true),
  );
}
