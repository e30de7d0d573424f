import type { Auth } from 'firebase/auth';
import type { FileStore, PushGateway } from '@/types/services';

/** What an entry point hands in. `null` turns that feature off. */
export type AppServices = {
  pushGateway: PushGateway | null;
  fileStore: FileStore | null;
  /** Resolves to a Google ID token, or to `null` if the user cancels. */
  requestGoogleIdToken: (() => Promise<string | null>) | null;
  /** Gives a secondary Auth instance the settings that the entry point gave the main one. */
  configureAuth?: (auth: Auth) => void;
};

let appServices: AppServices = {
  pushGateway: null,
  fileStore: null,
  requestGoogleIdToken: null,
};

export function setAppServices(services: AppServices): void {
  appServices = services;
}

export function getAppServices(): AppServices {
  return appServices;
}
