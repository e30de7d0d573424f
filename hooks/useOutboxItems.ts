import { useOutboxSelection } from '@/hooks/useOutboxSelection';
import { useUserData } from '@/hooks/useUserData';
import type { OutboxItem } from '@/schemas/outbox';

/** The user's outbox items that match `isIncluded`, in sending order. */
export function useOutboxItems(
  isIncluded: (item: OutboxItem) => boolean,
): OutboxItem[] {
  return useOutboxSelection(useUserData()?.outbox, isIncluded);
}
