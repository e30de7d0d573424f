import {
  GrpcStatus,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Path } from '@/domain/documentPaths';
import { RefusalError } from '@/domain/refusal';
import type { Database, DocumentReader, Filter } from './database';

const MAX_TRANSACTION_ATTEMPTS = 10;

const TRANSIENT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

// The casts below are safe because functions write every document, or the security rules check it.
function createReader(
  firestore: Firestore,
  transaction?: Transaction,
): DocumentReader {
  return {
    async getDocuments<Data>(paths: Path<Data>[]) {
      if (paths.length === 0) return [];
      const references = paths.map((path) => firestore.doc(path));
      const snapshots = await (transaction
        ? transaction.getAll(...references)
        : firestore.getAll(...references));
      return snapshots.map(
        (snapshot) => (snapshot.data() ?? null) as Data | null,
      );
    },

    async findDocuments<Data>(
      collectionPath: Path<Data>,
      { field, operator, value, limit }: Filter<Data>,
    ) {
      let query = firestore
        .collection(collectionPath)
        .where(field, operator, value);
      if (limit !== undefined) query = query.limit(limit);
      const snapshot = await (transaction
        ? transaction.get(query)
        : query.get());
      return snapshot.docs.map((document) => ({
        path: document.ref.path,
        data: document.data() as Data,
      }));
    },
  };
}

export function createFirestoreDatabase(firestore: Firestore): Database {
  return {
    ...createReader(firestore),

    async runTransaction(work) {
      try {
        await firestore.runTransaction(
          async (transaction) => {
            const writes = await work(createReader(firestore, transaction));
            for (const [path, data] of writes) {
              if (data) transaction.set(firestore.doc(path), data);
              else transaction.delete(firestore.doc(path));
            }
          },
          { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
        );
      } catch (error) {
        const isTransient =
          error instanceof Error &&
          'code' in error &&
          TRANSIENT_STATUSES.includes(error.code);
        throw isTransient ? new RefusalError('busy') : error;
      }
    },

    deleteTree: (path) => firestore.recursiveDelete(firestore.doc(path)),
  };
}
