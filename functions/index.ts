import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { createBackend, createFunctions } from './createFunctions';

const backend = createBackend(initializeApp(), {
  pushSender: null,
  fileStore: null,
});

// The Firebase CLI deploys each property of the module's exports as a function.
module.exports = createFunctions(backend, path.join(__dirname, 'web'));
