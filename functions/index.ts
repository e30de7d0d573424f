import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { createBackend, createFunctions } from './createFunctions';
import { readWebSettings } from './web/webSettings';

const backend = createBackend(initializeApp(), {
  pushSender: null,
  fileStore: null,
});

// The Firebase CLI deploys each property of the module's exports as a function.
module.exports = createFunctions(backend, {
  webRoot: path.join(__dirname, 'web'),
  settings: readWebSettings(),
});
