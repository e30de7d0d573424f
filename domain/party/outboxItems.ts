import type { OutboxItem } from '@/schemas/outbox';

/** Whether the command exists only on this device, so that clearing the device would lose it. */
export function isUnsentItem({ status }: OutboxItem): boolean {
  return status === 'queued' || status === 'parked';
}

/** Whether the command is still replayed over the snapshot. */
export function isPendingItem({ status }: OutboxItem): boolean {
  return status === 'queued' || status === 'sent';
}

export function isPendingForEvent(item: OutboxItem, eventId: string): boolean {
  return item.eventId === eventId && isPendingItem(item);
}
