import { signOut } from 'firebase/auth';
import { getAppServices } from '@/lib/appServices';
import { connectionStore, isOffline } from '@/lib/connection';
import { DEVICE_OWNER_ID, openDeviceStorage } from '@/lib/deviceStorage';
import { callFunction } from '@/lib/firebase/callFunction';
import { getClient } from '@/lib/firebase/client';
import { clearNotifications } from '@/lib/notifications/systemNotifications';
import { saveProfileSettings } from '@/lib/profileSettings';
import type { UserData } from '@/lib/userData';

async function endSession(userData: UserData): Promise<void> {
  await signOut(getClient().auth);
  // Listeners and the outbox stop first, so that neither writes a record back.
  userData.dispose();
  await Promise.all([
    userData.storage.removeAll(),
    openDeviceStorage(DEVICE_OWNER_ID).removeAll(),
    clearNotifications(),
  ]);
}

/** Signs out and clears the device. It also works offline, but then cannot remove the push token. */
export async function signOutUser(userData: UserData): Promise<void> {
  if (getAppServices().pushGateway && !isOffline(connectionStore.getState())) {
    // The write is refused for a user without a profile, who has no token.
    await Promise.allSettled([
      saveProfileSettings(userData.userId, { pushToken: null }),
    ]);
  }
  await endSession(userData);
}

/** The session ends only after the server confirms, so an interrupted deletion can be repeated. */
export async function deleteAccount(userData: UserData): Promise<void> {
  await callFunction('deleteAccount', {});
  await endSession(userData);
}
