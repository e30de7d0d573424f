import { useStore } from 'zustand';
import { sessionStore, type Session } from '@/lib/session';

export function useSession(): Session {
  return useStore(sessionStore);
}
