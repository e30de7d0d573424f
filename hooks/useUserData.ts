import { useSyncExternalStore } from 'react';
import { sessionStore } from '@/lib/session';
import { getUserData, type UserData } from '@/lib/userData';

export function useUserData(): UserData | null {
  return useSyncExternalStore(sessionStore.subscribe, getUserData);
}
