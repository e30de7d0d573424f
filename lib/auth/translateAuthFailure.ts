import { FirebaseError } from 'firebase/app';
import { RefusalError } from '@/domain/refusal';
import type { RefusalCode } from '@/schemas/refusal';

type RefusalsByAuthCode = Partial<Record<string, RefusalCode>>;

const DEFAULT_REFUSALS: RefusalsByAuthCode = {
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/credential-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'passwordRequired',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'signInRequired',
  'auth/too-many-requests': 'tooManySignIns',
  'auth/quota-exceeded': 'tooManySignIns',
  'auth/operation-not-allowed': 'signInUnavailable',
  'auth/admin-restricted-operation': 'signInUnavailable',
};

/** Firebase reports its hourly limit of new accounts per IP address with its generic throttling codes. */
export const SIGN_UP_REFUSALS: RefusalsByAuthCode = {
  'auth/too-many-requests': 'signUpQuota',
  'auth/quota-exceeded': 'signUpQuota',
};

/** Awaits a Firebase Auth request, and rethrows a known failure as a `RefusalError`. */
export async function translateAuthFailure<Result>(
  request: Promise<Result>,
  overrides: RefusalsByAuthCode = {},
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    const code = overrides[error.code] ?? DEFAULT_REFUSALS[error.code];
    throw code ? new RefusalError(code) : error;
  }
}
