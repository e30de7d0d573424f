import type { Page } from '@playwright/test';
import type { EmulatorUser } from '@/dev/emulatorClient';
import { DEV_FIREBASE_OPTIONS } from '@/dev/emulatorSettings';

/** Stores `user` as the page's saved Firebase Auth user. Call it before the first `goto`. */
export async function signInDevice(page: Page, user: EmulatorUser) {
  const savedUser = {
    uid: user.userId,
    email: user.login?.email,
    emailVerified: false,
    isAnonymous: !user.login,
    providerData: [],
    stsTokenManager: {
      accessToken: user.idToken,
      refreshToken: user.refreshToken,
      expirationTime: Date.now() + 3_000_000,
    },
  };
  await page.context().addInitScript(
    ({ key, value }) => {
      // Only on the first load, so that a later sign-out survives a reload.
      if (
        location.protocol !== 'http:' ||
        localStorage.getItem('test.hasSignedIn')
      )
        return;
      localStorage.setItem('test.hasSignedIn', 'true');
      localStorage.setItem(key, value);
    },
    {
      key: `firebase:authUser:${DEV_FIREBASE_OPTIONS.apiKey}:[DEFAULT]`,
      value: JSON.stringify(savedUser),
    },
  );
}
