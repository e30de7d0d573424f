import { randomUUID } from 'node:crypto';
import { runUseCase } from '@/functions/runUseCase';

function matchesFilter(data, { field, operator, value }) {
  if (operator === '>') return data[field] > value;
  if (operator === 'in') return value.includes(data[field]);
  return operator === '=='
    ? data[field] === value
    : data[field].includes(value);
}

/** Rejects what Firestore rejects, and makes a mutation of stored data throw. */
function freezeDocument(value) {
  if (value === undefined) throw new Error('Firestore cannot store undefined');
  if (typeof value !== 'object' || value === null || Object.isFrozen(value))
    return value;
  Object.values(value).forEach(freezeDocument);
  return Object.freeze(value);
}

/** A `Backend` on in-memory documents, fast enough to run the real use cases 100,000 times. */
export function createMemoryBackend() {
  const startedAt = Date.now();
  const clock = { offsetMs: 0 };
  const documents = new Map();
  const accountKinds = new Map();

  function listDocuments(collectionPath) {
    return [...documents]
      .filter(
        ([path]) =>
          path.startsWith(`${collectionPath}/`) &&
          path.lastIndexOf('/') === collectionPath.length,
      )
      .map(([path, data]) => ({ path, data }));
  }

  const reader = {
    getDocuments: async (paths) =>
      paths.map((path) => documents.get(path) ?? null),
    async findDocuments(collectionPath, filter) {
      const matches = listDocuments(collectionPath).filter(({ data }) =>
        matchesFilter(data, filter),
      );
      if (filter.operator === '>')
        matches.sort((first, second) =>
          first.data[filter.field] < second.data[filter.field] ? -1 : 1,
        );
      return matches.slice(0, filter.limit);
    },
  };

  const backend = {
    getNow: () => startedAt + clock.offsetMs,
    pushSender: null,
    fileStore: null,
    database: {
      ...reader,
      async runTransaction(work) {
        for (const [path, data] of await work(reader)) {
          if (data) documents.set(path, freezeDocument(data));
          else documents.delete(path);
        }
      },
      async deleteTree(rootPath) {
        for (const path of documents.keys())
          if (path === rootPath || path.startsWith(`${rootPath}/`))
            documents.delete(path);
      },
    },
    accounts: {
      getAccountKind: async (userId) => accountKinds.get(userId) ?? 'deleted',
      // A user's id serves as their ID token.
      verifyIdToken: async (idToken) =>
        accountKinds.has(idToken) ? idToken : null,
      deleteUser: async (userId) => void accountKinds.delete(userId),
    },
  };

  return {
    backend,
    clock,
    readDocument: (path) => documents.get(path),
    readCollection: (path) => listDocuments(path).map(({ data }) => data),
    listJobIds: () =>
      listDocuments('jobs').map(({ path }) => path.split('/')[1]),
    createUser(kind) {
      const userId = randomUUID();
      accountKinds.set(userId, kind);
      const context = {
        backend,
        caller: { userId, isAnonymous: kind === 'anonymous' },
        ipAddress: userId,
      };
      return {
        userId,
        idToken: userId,
        call: (name, data) => runUseCase(name, data, context),
      };
    },
  };
}
