import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { AccountDirectory } from '@/functions/backend';

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/user-not-found',
];

export function createFirebaseAccounts(auth: Auth): AccountDirectory {
  return {
    async getAccountKind(userId) {
      const { users } = await auth.getUsers([{ uid: userId }]);
      if (!users[0]) return 'deleted';
      return users[0].providerData.length > 0 ? 'linked' : 'anonymous';
    },

    async verifyIdToken(idToken) {
      try {
        return (await auth.verifyIdToken(idToken)).uid;
      } catch (error) {
        if (
          error instanceof FirebaseAuthError &&
          INVALID_TOKEN_CODES.includes(error.code)
        )
          return null;
        throw error;
      }
    },

    async deleteUser(userId) {
      try {
        await auth.deleteUser(userId);
      } catch (error) {
        if (!(
          error instanceof FirebaseAuthError &&
          error.code === 'auth/user-not-found'
        ))
          throw error;
      }
    },
  };
}
