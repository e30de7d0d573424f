import { dequal } from 'dequal';
import { onIdTokenChanged } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { sessionUserSchema, type SessionUser } from '@/schemas/session';
import { DEVICE_OWNER_ID, openDeviceStorage } from './deviceStorage';
import { getClient } from './firebase/client';

export type Session = { isLoading: boolean; user: SessionUser | null };

const SESSION_RECORD = 'session';

export const sessionStore = createStore<Session>(() => ({
  isLoading: true,
  user: null,
}));

/**
 * Keeps `sessionStore` in step with Firebase Auth. On a network that leads
 * nowhere Auth takes up to a minute to report its saved user, so the last known
 * user stands in until then and the cache opens at once.
 */
export function startSession(): void {
  const storage = openDeviceStorage(DEVICE_OWNER_ID);
  void storage.read(SESSION_RECORD, sessionUserSchema).then((user) => {
    if (user && sessionStore.getState().isLoading)
      sessionStore.setState({ isLoading: false, user });
  });

  // Unlike onAuthStateChanged, this also fires when an anonymous user links an account.
  onIdTokenChanged(getClient().auth, (authUser) => {
    const user = authUser && {
      id: authUser.uid,
      isAnonymous: authUser.isAnonymous,
      email: authUser.email,
    };
    const session = { isLoading: false, user };
    if (!dequal(session, sessionStore.getState()))
      sessionStore.setState(session);
    void (user
      ? storage.write(SESSION_RECORD, user)
      : storage.remove(SESSION_RECORD));
  });
}
