import { signInAnonymously } from 'firebase/auth';
import { getClient } from '@/lib/firebase/client';
import { SIGN_UP_REFUSALS, translateAuthFailure } from './translateAuthFailure';

let pendingSignIn: Promise<unknown> | null = null;

/** Signs in anonymously if nobody is signed in. Concurrent calls create one user. Fails with a `RefusalError`. */
export async function ensureSignedIn(): Promise<void> {
  const { auth } = getClient();
  await auth.authStateReady();
  if (auth.currentUser) return;
  pendingSignIn ??= signInAnonymously(auth).finally(() => {
    pendingSignIn = null;
  });
  await translateAuthFailure(pendingSignIn, SIGN_UP_REFUSALS);
}
