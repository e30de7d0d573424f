import '@/lib/i18n';
import '@/lib/zodConfig';
import { connectFunctionsEmulator } from 'firebase/functions';
import { registerApp } from '@/app/registerApp';
import { initializeClient } from '@/lib/firebase/client';
import { connectLocalAuth } from './connectLocalAuth';
import { DEV_ORIGIN } from './devOrigin';
import { DEV_FIREBASE_OPTIONS, EMULATOR_PORTS } from './emulatorSettings';

const { hostname, origin } = DEV_ORIGIN;

const { auth, functions } = initializeClient(
  {
    firebase: DEV_FIREBASE_OPTIONS,
    linkOrigin: origin,
    google: null,
    hasAndroidMapsKey: false,
  },
  { host: `${hostname}:${EMULATOR_PORTS.firestore}`, ssl: false },
);
connectLocalAuth(auth);
connectFunctionsEmulator(functions, hostname, EMULATOR_PORTS.functions);

registerApp(async () => (await import('./devApp')).deferredApp);
