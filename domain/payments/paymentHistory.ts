import type { HistoryEntry } from '@/schemas/history';
import type { Payment } from '@/schemas/payment';

/** Narrows `entry` to the item of `payment` or, if it has none, of the payment that it was split from. */
function narrowEntry(entry: HistoryEntry, payment: Payment): HistoryEntry[] {
  const item =
    entry.items.find(({ paymentId }) => paymentId === payment.id) ??
    entry.items.find(({ paymentId }) => paymentId === payment.originId);
  return item ? [{ ...entry, items: [item] }] : [];
}

/** Returns the entries about `payment`, or all of `entries` without one, newest first. */
export function selectHistory(
  entries: readonly HistoryEntry[],
  payment?: Payment,
): HistoryEntry[] {
  return entries
    .flatMap((entry) => (payment ? narrowEntry(entry, payment) : entry))
    .sort((first, second) => second.createdAt - first.createdAt);
}
