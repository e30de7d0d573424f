import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  linkWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  type AuthCredential,
  type User,
} from 'firebase/auth';
import { RefusalError, toRefusal } from '@/domain/refusal';
import { getClient } from '@/lib/firebase/client';
import { getCurrentLanguage } from '@/lib/i18n';
import type { Login } from '@/schemas/accountForms';
import { mergeIntoAccount } from './mergeIntoAccount';
import { SIGN_UP_REFUSALS, translateAuthFailure } from './translateAuthFailure';

/** `linked` kept the anonymous user's id; `merged` moved their events to an existing account. */
export type SignInOutcome = 'signedIn' | 'linked' | 'merged';

const GOOGLE_REFUSALS = { 'auth/invalid-credential': 'googleFailed' } as const;

async function getAnonymousUser(): Promise<User | null> {
  const { auth } = getClient();
  await auth.authStateReady();
  return auth.currentUser?.isAnonymous ? auth.currentUser : null;
}

async function signInOrMerge(
  credential: AuthCredential,
): Promise<SignInOutcome> {
  if (await getAnonymousUser()) {
    await mergeIntoAccount(credential);
    return 'merged';
  }
  await signInWithCredential(getClient().auth, credential);
  return 'signedIn';
}

async function createOrLinkAccount({
  email,
  password,
}: Login): Promise<SignInOutcome> {
  const anonymousUser = await getAnonymousUser();
  if (anonymousUser) {
    await linkWithCredential(
      anonymousUser,
      EmailAuthProvider.credential(email, password),
    );
    return 'linked';
  }
  await createUserWithEmailAndPassword(getClient().auth, email, password);
  return 'signedIn';
}

export function signInWithEmail({
  email,
  password,
}: Login): Promise<SignInOutcome> {
  return translateAuthFailure(
    signInOrMerge(EmailAuthProvider.credential(email, password)),
  );
}

/** Creates or links an account. If `login.email` already has one, signs in to it with `login.password`. */
export async function signUpWithEmail(login: Login): Promise<SignInOutcome> {
  try {
    return await translateAuthFailure(
      createOrLinkAccount(login),
      SIGN_UP_REFUSALS,
    );
  } catch (error) {
    if (toRefusal(error).code !== 'emailInUse') throw error;
  }
  try {
    return await signInWithEmail(login);
  } catch (error) {
    if (toRefusal(error).code !== 'wrongCredentials') throw error;
    throw new RefusalError('emailInUse');
  }
}

export async function signInWithGoogle(
  idToken: string,
): Promise<SignInOutcome> {
  const credential = GoogleAuthProvider.credential(idToken);
  const anonymousUser = await getAnonymousUser();
  if (anonymousUser) {
    try {
      await translateAuthFailure(
        linkWithCredential(anonymousUser, credential),
        GOOGLE_REFUSALS,
      );
      return 'linked';
    } catch (error) {
      if (toRefusal(error).code !== 'emailInUse') throw error;
    }
  }
  return translateAuthFailure(signInOrMerge(credential), GOOGLE_REFUSALS);
}

/** Also succeeds for an unknown `email`, so that the screen does not disclose who has an account. */
export async function requestPasswordReset(email: string): Promise<void> {
  const { auth } = getClient();
  auth.languageCode = getCurrentLanguage();
  try {
    await translateAuthFailure(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (toRefusal(error).code !== 'wrongCredentials') throw error;
  }
}
