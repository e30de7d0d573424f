import type { OutboxItem } from '@/schemas/outbox';
import { useOutboxSelection } from './useOutboxSelection';
import { useUserData } from './useUserData';

/** The user's outbox items that match `isIncluded`, in sending order. */
export function useOutboxItems(
  isIncluded: (item: OutboxItem) => boolean,
): OutboxItem[] {
  return useOutboxSelection(useUserData()?.outbox, isIncluded);
}
