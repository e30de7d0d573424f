import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { PREVIEW_WEB_SETTINGS } from '@/dev/previewSettings';
import { createBackend, createFunctions } from '@/functions/createFunctions';
import { createLocalFiles, createLocalFilesFunction } from './localFiles';
import { createLocalPushSender } from './localPushSender';

// `__dirname` is the bundle's directory, dev/functions/dist.
const localFiles = createLocalFiles(
  path.join(__dirname, '../../.emulators/files'),
);

const app = initializeApp();
const backend = createBackend(app, {
  pushSender: createLocalPushSender(getFirestore(app)),
  fileStore: localFiles,
});

module.exports = {
  ...createFunctions(backend, {
    webRoot: path.join(__dirname, '../../dist/web'),
    settings: PREVIEW_WEB_SETTINGS,
  }),
  devFiles: createLocalFilesFunction(backend, localFiles),
};
