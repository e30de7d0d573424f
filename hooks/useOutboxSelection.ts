import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore } from 'zustand/vanilla';
import type { Outbox } from '@/lib/outbox';
import type { OutboxItem } from '@/schemas/outbox';

const EMPTY_STORE = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));

/** The items of `outbox` that match `isIncluded`, in sending order. */
export function useOutboxSelection(
  outbox: Outbox | undefined,
  isIncluded: (item: OutboxItem) => boolean,
): OutboxItem[] {
  return useStore(
    outbox?.store ?? EMPTY_STORE,
    useShallow(({ items }) => items.filter(isIncluded)),
  );
}
