import type { PaymentGroup } from '@/domain/payments/paymentList';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

export type PaymentSelection = ReadonlySet<string>;

/** The key includes the amount and the declaration time, so a payment that changes is deselected. */
function getSelectionKey(
  party: Party,
  { id, amountCents, declaredAt }: Payment,
): string {
  return [party.id, id, amountCents, declaredAt].join('/');
}

export function isGroupSelected(
  selection: PaymentSelection,
  { party, payments }: PaymentGroup,
): boolean {
  return payments.every((payment) =>
    selection.has(getSelectionKey(party, payment)),
  );
}

export function updateSelection(
  selection: PaymentSelection,
  groups: readonly PaymentGroup[],
  isSelected: boolean,
): PaymentSelection {
  const nextSelection = new Set(selection);
  const keys = groups.flatMap(({ party, payments }) =>
    payments.map((payment) => getSelectionKey(party, payment)),
  );
  for (const key of keys) {
    if (isSelected) nextSelection.add(key);
    else nextSelection.delete(key);
  }
  return nextSelection;
}

/** Narrows `groups` to their selected payments. */
export function listSelectedGroups(
  selection: PaymentSelection,
  groups: readonly PaymentGroup[],
): PaymentGroup[] {
  if (selection.size === 0) return [];
  return groups
    .map(({ party, payments }) => ({
      party,
      payments: payments.filter((payment) =>
        selection.has(getSelectionKey(party, payment)),
      ),
    }))
    .filter(({ payments }) => payments.length > 0);
}
