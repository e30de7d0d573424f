import { useStore } from 'zustand';
import { connectionStore, isOffline } from '@/lib/connection';

export function useIsOffline(): boolean {
  return useStore(connectionStore, isOffline);
}
