import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { DEV_ORIGIN } from './devOrigin';
import { EMULATOR_PORTS } from './emulatorSettings';

export function connectLocalAuth(auth: Auth): void {
  connectAuthEmulator(
    auth,
    `http://${DEV_ORIGIN.hostname}:${EMULATOR_PORTS.auth}`,
    { disableWarnings: true },
  );
}
