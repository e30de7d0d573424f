import { deleteApp, initializeApp } from 'firebase/app';
import {
  initializeAuth,
  inMemoryPersistence,
  signInWithCredential,
  updateCurrentUser,
  type AuthCredential,
} from 'firebase/auth';
import { RefusalError } from '@/domain/refusal';
import { isUnsentItem } from '@/domain/party/outboxItems';
import { getAppServices } from '@/lib/appServices';
import { createId } from '@/lib/createId';
import { callFunction } from '@/lib/firebase/callFunction';
import { getClient } from '@/lib/firebase/client';
import type { Outbox } from '@/lib/outbox';
import { getUserData } from '@/lib/userData';

async function sendQueuedCommands(outbox: Outbox): Promise<void> {
  await outbox.flushQueue();
  if (outbox.getItems().some(isUnsentItem))
    throw new RefusalError('unsentCommands');
}

/**
 * Moves the anonymous user's events to the existing account of `credential`,
 * then switches to it. An anonymous session cannot be recovered, so it stays
 * current until the server confirms; a secondary app proves the other identity.
 */
export async function mergeIntoAccount(
  credential: AuthCredential,
): Promise<void> {
  const { auth, config } = getClient();
  const anonymousData = getUserData();
  if (!anonymousData) throw new RefusalError('signInRequired');

  const secondaryApp = initializeApp(config.firebase, createId());
  try {
    const secondaryAuth = initializeAuth(secondaryApp, {
      persistence: inMemoryPersistence,
    });
    getAppServices().configureAuth?.(secondaryAuth);
    const { user } = await signInWithCredential(secondaryAuth, credential);
    await sendQueuedCommands(anonymousData.outbox);
    await callFunction('mergeAccounts', {
      accountIdToken: await user.getIdToken(),
    });
    await updateCurrentUser(auth, user);
  } finally {
    await deleteApp(secondaryApp);
  }
  anonymousData.dispose();
  await anonymousData.storage.removeAll();
}
