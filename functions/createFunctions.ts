import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableOptions,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { FUNCTIONS_REGION } from '@/constants/backend';
import { describeRefusal, RefusalError } from '@/domain/refusal';
import { createTranslator } from '@/locales';
import { CALLABLE_NAMES, type CallableName } from '@/schemas/callables';
import type { Refusal } from '@/schemas/refusal';
import type { Backend, ExternalServices } from './backend';
import { getClientAddress } from './clientAddress';
import { runUseCase } from './runUseCase';
import { runJob } from './jobs/runJob';
import { createFirebaseAccounts } from './store/firebaseAccounts';
import { createFirestoreDatabase } from './store/firestoreDatabase';
import { createWebApp, type WebAppOptions } from './web/createWebApp';

const BASE_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10 };

/** Few instances with high concurrency, so that a rush on one event shares few transactions. */
const RUSH_OPTIONS: CallableOptions = {
  ...BASE_OPTIONS,
  cpu: 1,
  memory: '512MiB',
  concurrency: 500,
  maxInstances: 3,
};
const RUSH_CALLABLES: CallableName[] = ['submitAnswer', 'joinEvent'];

const translateToEnglish = createTranslator('en');

function toHttpsError(name: CallableName, error: unknown): HttpsError {
  const isExpected = error instanceof RefusalError;
  if (!isExpected) logger.error(`Callable ${name} failed`, error);
  const refusal: Refusal = isExpected ? error.refusal : { code: 'serverFault' };
  return new HttpsError(
    isExpected ? 'failed-precondition' : 'internal',
    describeRefusal(refusal, translateToEnglish),
    refusal,
  );
}

export function createCallable(backend: Backend, name: CallableName) {
  return onCall(
    RUSH_CALLABLES.includes(name) ? RUSH_OPTIONS : BASE_OPTIONS,
    async ({ auth, data, rawRequest }) => {
      const caller = auth
        ? {
            userId: auth.uid,
            isAnonymous: auth.token.firebase.sign_in_provider === 'anonymous',
          }
        : null;
      try {
        return await runUseCase(name, data, {
          backend,
          caller,
          ipAddress: getClientAddress(rawRequest),
        });
      } catch (error) {
        throw toHttpsError(name, error);
      }
    },
  );
}

export function createBackend(app: App, services: ExternalServices): Backend {
  return {
    ...services,
    database: createFirestoreDatabase(getFirestore(app)),
    accounts: createFirebaseAccounts(getAuth(app)),
    getNow: Date.now,
  };
}

/** Returns every Cloud Function by name. */
export function createFunctions(
  backend: Backend,
  webOptions: Omit<WebAppOptions, 'backend'>,
) {
  return {
    ...Object.fromEntries(
      CALLABLE_NAMES.map((name) => [name, createCallable(backend, name)]),
    ),
    runJob: onDocumentCreated(
      {
        ...BASE_OPTIONS,
        document: 'jobs/{jobId}',
        retry: true,
        timeoutSeconds: 540,
      },
      ({ params }) => runJob(backend, params.jobId),
    ),
    web: onRequest(BASE_OPTIONS, createWebApp({ backend, ...webOptions })),
  };
}
