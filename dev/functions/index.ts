import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createBackend, createFunctions } from '@/functions/createFunctions';
import { createLocalPushSender } from './localPushSender';

const app = initializeApp();
const backend = createBackend(app, {
  pushSender: createLocalPushSender(getFirestore(app)),
  fileStore: null,
});

module.exports = createFunctions(backend, path.join(__dirname, 'web'));
