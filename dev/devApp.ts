import { createDeferredApp } from '@/app/createDeferredApp';
import { connectLocalAuth } from './connectLocalAuth';
import { localFileStore } from './standIns/localFileStore';
import { requestLocalGoogleIdToken } from './standIns/localGoogleSignIn';
import { localPushGateway } from './standIns/localPushGateway';

export const deferredApp = createDeferredApp({
  pushGateway: localPushGateway,
  fileStore: localFileStore,
  requestGoogleIdToken: requestLocalGoogleIdToken,
  configureAuth: connectLocalAuth,
});
