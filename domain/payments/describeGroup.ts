import type { TFunction } from 'i18next';
import type { PaymentGroup } from '@/domain/payments/paymentList';
import { formatItemTitle } from '@/domain/payments/paymentPersons';
import { joinDetails } from '@/domain/text/joinDetails';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

/** Returns `null` for an active party. */
export function describeDeparture(
  { status }: Party,
  t: TFunction,
): string | null {
  return status === 'active' ? null : t(`panel.attendees.statuses.${status}`);
}

/** Formats the party's reference and what the group's payments are for. */
export function describeGroup(
  { party, payments }: PaymentGroup,
  t: TFunction,
): string {
  const [firstPayment] = payments;
  const items =
    firstPayment && payments.length === 1
      ? formatItemTitle(party, firstPayment, t)
      : t('panelPayments.itemCount', { count: payments.length });
  return joinDetails([party.reference, describeDeparture(party, t), items]);
}

/** Formats the distinct methods and guest's notes of `payments`. */
export function describeDeclarations(
  payments: readonly Payment[],
  t: TFunction,
): string {
  const methods = payments.map(
    ({ method }) => method && t(`ledger.methods.${method}`),
  );
  const notes = payments.map(
    ({ note }) => note && t('payments.quotedNote', { note }),
  );
  return joinDetails([...new Set([...methods, ...notes])]);
}
