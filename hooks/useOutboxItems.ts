import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore } from 'zustand/vanilla';
import type { OutboxItem } from '@/schemas/outbox';
import { useUserData } from './useUserData';

const SIGNED_OUT_STORE = createStore<{ items: OutboxItem[] }>(() => ({
  items: [],
}));

/** The user's outbox items that match `isIncluded`, in sending order. */
export function useOutboxItems(
  isIncluded: (item: OutboxItem) => boolean,
): OutboxItem[] {
  const store = useUserData()?.outbox.store ?? SIGNED_OUT_STORE;
  return useStore(
    store,
    useShallow(({ items }) => items.filter(isIncluded)),
  );
}
