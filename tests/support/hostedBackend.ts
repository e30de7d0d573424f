import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createBackend, createCallable } from '@/functions/createFunctions';
import { runJob } from '@/functions/jobs/runJob';
import { createScenario } from './createScenario';

/** The Auth emulator's ID tokens are unsigned. */
function createIdToken(projectId, userId) {
  const encodePart = (part) =>
    Buffer.from(JSON.stringify(part)).toString('base64url');
  const issuedAt = Math.ceil(Date.now() / 1000);
  const claims = {
    aud: projectId,
    iss: `https://securetoken.google.com/${projectId}`,
    sub: userId,
    iat: issuedAt,
    auth_time: issuedAt,
    exp: issuedAt + 3600,
  };
  return `${encodePart({ alg: 'none', typ: 'JWT' })}.${encodePart(claims)}.`;
}

/** Runs the real `onCall` handler, with the JSON round trip of a request. `userId` is `null` when signed out. */
export function invokeCallable(backend, userId, name, data, ip = randomUUID()) {
  const auth = userId
    ? { uid: userId, token: { firebase: { sign_in_provider: 'anonymous' } } }
    : undefined;
  return createCallable(backend, name).run({
    auth,
    data: JSON.parse(JSON.stringify(data)),
    rawRequest: { headers: { 'x-forwarded-for': ip } },
  });
}

/**
 * Hosts the real handlers in this process, against the Firestore and Auth
 * emulators, under a project of its own. No trigger fires there, so jobs run
 * only when `runJobs` is called.
 */
export function hostBackend(projectId = `demo-${randomUUID().slice(0, 8)}`) {
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const pushes = [];
  const removedFileKeys = [];
  const clock = { offsetMs: 0 };
  const backend = {
    ...createBackend(app, {
      pushSender: { send: async (messages) => void pushes.push(...messages) },
      fileStore: { remove: async (key) => void removedFileKeys.push(key) },
    }),
    getNow: () => Date.now() + clock.offsetMs,
  };

  const readDocument = async (path) => (await firestore.doc(path).get()).data();
  const readCollection = async (path) =>
    (await firestore.collection(path).get()).docs.map((document) =>
      document.data(),
    );
  const listJobIds = async () =>
    (await firestore.collection('jobs').get()).docs.map(({ id }) => id);
  const linkAccount = (userId) =>
    getAuth(app).updateUser(userId, {
      email: `${randomUUID()}@example.com`,
      password: 'correct horse',
    });

  async function createUser(kind = 'anonymous') {
    const { uid: userId } = await getAuth(app).createUser({});
    if (kind === 'linked') await linkAccount(userId);
    return {
      userId,
      idToken: createIdToken(projectId, userId),
      call: (name, data) => invokeCallable(backend, userId, name, data),
    };
  }

  /** Returns every document of the project, by path. */
  async function readDatabase() {
    const response = await fetch(
      `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${projectId}/databases/(default)/documents:runQuery`,
      {
        method: 'POST',
        headers: {
          Authorization: 'Bearer owner',
          'Content-Type': 'application/json',
        },
        body: JSON.stringify({
          structuredQuery: {
            from: [{ allDescendants: true }],
            select: { fields: [{ fieldPath: '__name__' }] },
          },
        }),
      },
    );
    const paths = (await response.json()).flatMap(
      ({ document }) => document?.name.split('/documents/')[1] ?? [],
    );
    const documents = await backend.database.getDocuments(paths);
    return Object.fromEntries(
      paths.map((path, index) => [path, documents[index]]),
    );
  }

  return {
    ...createScenario({ createUser, readDocument }),
    projectId,
    backend,
    firestore,
    clock,
    pushes,
    removedFileKeys,
    createUser,
    linkAccount,
    readDocument,
    readCollection,
    readDatabase,
    listJobIds,
    async runJobs(jobBackend = backend) {
      for (
        let jobIds = await listJobIds();
        jobIds.length > 0;
        jobIds = await listJobIds()
      ) {
        for (const jobId of jobIds) await runJob(jobBackend, jobId);
      }
    },
    stop: () => deleteApp(app),
  };
}

/** Resolves to the code with which a call was refused, or to `ok`. */
export function getOutcome(call) {
  return call.then(
    () => 'ok',
    (error) => error.details?.code ?? Promise.reject(error),
  );
}
