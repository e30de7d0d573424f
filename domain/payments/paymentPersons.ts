import type { TFunction } from 'i18next';
import { getPartyName, getPersonName } from '@/domain/party/persons';
import { formatPaymentLabel } from '@/domain/payments/describePayment';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

type PersonPayments = {
  personId: string;
  name: string;
  payments: Payment[];
};

/** Returns the shown name of the person that `payment` is for, also after a companion's removal. */
export function getPaymentPersonName(party: Party, payment: Payment): string {
  const person = party.persons.find(({ id }) => id === payment.personId);
  if (person) return getPersonName(party, person);
  return payment.companionName ?? getPartyName(party);
}

/** Names the person and the item: "Ana · Fish (deposit)". */
export function formatPaymentSubject(
  party: Party,
  payment: Payment,
  t: TFunction,
): string {
  return `${getPaymentPersonName(party, payment)} · ${formatPaymentLabel(payment, t)}`;
}

/** For use below the party's name: names the person only for a companion. */
export function formatItemTitle(
  party: Party,
  payment: Payment,
  t: TFunction,
): string {
  return payment.personId === party.id
    ? formatPaymentLabel(payment, t)
    : formatPaymentSubject(party, payment, t);
}

/** Groups in the order of `party.persons`, with removed companions last. Omits people without payments. */
export function groupPaymentsByPerson(party: Party): PersonPayments[] {
  const personIds = new Set([
    ...party.persons.map(({ id }) => id),
    ...party.payments.map(({ personId }) => personId),
  ]);
  return [...personIds].flatMap((personId) => {
    const payments = party.payments.filter(
      (payment) => payment.personId === personId,
    );
    const [firstPayment] = payments;
    if (!firstPayment) return [];
    return {
      personId,
      name: getPaymentPersonName(party, firstPayment),
      payments,
    };
  });
}
