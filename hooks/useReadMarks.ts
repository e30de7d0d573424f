import { useStore } from 'zustand';
import { useUserData } from '@/hooks/useUserData';
import {
  getReadMarkStore,
  type ReadMarkState,
} from '@/lib/notifications/readMarkStore';

export function useReadMarks(): ReadMarkState {
  return useStore(getReadMarkStore(useUserData()));
}
