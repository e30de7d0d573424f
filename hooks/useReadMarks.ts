import { useStore } from 'zustand';
import {
  getReadMarkStore,
  type ReadMarkState,
} from '@/lib/notifications/readMarkStore';
import { useUserData } from './useUserData';

export function useReadMarks(): ReadMarkState {
  return useStore(getReadMarkStore(useUserData()));
}
