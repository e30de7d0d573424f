import { initializeApp, type FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { AppConfig } from '@/config/appConfig';
import { FUNCTIONS_REGION } from '@/constants/backend';
import { authPersistence } from './authPersistence';

export type FirebaseClient = {
  config: AppConfig;
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  /** Firestore itself starts on first use, outside the web build's entry chunk. */
  firestoreSettings: FirestoreSettings;
};

let client: FirebaseClient | null = null;

export function initializeClient(
  config: AppConfig,
  firestoreSettings: FirestoreSettings = {},
): FirebaseClient {
  const app = initializeApp(config.firebase);
  const auth = initializeAuth(app, { persistence: authPersistence });
  client = {
    config,
    app,
    auth,
    functions: getFunctions(app, FUNCTIONS_REGION),
    firestoreSettings,
  };
  return client;
}

export function getClient(): FirebaseClient {
  if (!client)
    throw new Error(
      'The entry point must call initializeClient before registerApp',
    );
  return client;
}

export function getAppConfig(): AppConfig {
  return getClient().config;
}
