import { createDeferredApp } from '@/app/createDeferredApp';
import { requestGoogleIdToken } from '@/lib/auth/requestGoogleIdToken';
import { getAppConfig } from '@/lib/firebase/client';

const { google } = getAppConfig();

export const deferredApp = createDeferredApp({
  pushGateway: null,
  fileStore: null,
  requestGoogleIdToken: google && (() => requestGoogleIdToken(google)),
});
