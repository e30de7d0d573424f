import type { PartyCommand } from '@/schemas/commands';

/** Returns the ids of the payments that `pendingCommands` declare or withdraw. */
export function getUnconfirmedPaymentIds(
  pendingCommands: readonly PartyCommand[],
): Set<string> {
  const items = pendingCommands.flatMap((command) =>
    command.type === 'declarePayments' || command.type === 'withdrawPayments'
      ? command.items
      : [],
  );
  return new Set(items.map(({ paymentId }) => paymentId));
}
