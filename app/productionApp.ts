import { createDeferredApp } from './createDeferredApp';

export const deferredApp = createDeferredApp({
  pushGateway: null,
  fileStore: null,
  requestGoogleIdToken: null,
});
