import { findOption } from '@/domain/event/questions';
import { getHeldOptionIds } from '@/domain/party/persons';
import {
  createPaymentIdGenerator,
  PENDING_FIELDS,
  splitPayment,
  type PaymentIdGenerator,
  type PaymentSubject,
} from '@/domain/payments/paymentRecords';
import { getPaymentStatus, isOwed, isPaid } from '@/domain/payments/status';
import { sumAmounts } from '@/domain/payments/totals';
import type { EventContent } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';
import type { Option } from '@/schemas/question';

/** One person's answer, with the paid money assigned to it so far. */
type Charge = {
  subject: PaymentSubject;
  option: Option;
  isSingleAnswer: boolean;
  unpaidCents: number;
  paidPayments: Payment[];
};
type Installment = Pick<Payment, 'part' | 'amountCents' | 'dueAt'>;

function listCharges(party: Party, event: EventContent): Charge[] {
  return party.persons.flatMap((person) =>
    getHeldOptionIds(person).flatMap((optionId) => {
      const entry = findOption(event, optionId);
      if (!entry) return [];
      const { question, option } = entry;
      const companionName = person.isSelf ? null : person.name;
      const subject = {
        personId: person.id,
        companionName,
        questionId: question.id,
        optionId,
        label: option.label,
      };
      return {
        subject,
        option,
        isSingleAnswer: question.kind === 'single',
        unpaidCents: option.priceCents ?? 0,
        paidPayments: [],
      };
    }),
  );
}

function isSameOption(payment: Payment, { subject }: Charge): boolean {
  return (
    payment.personId === subject.personId &&
    payment.optionId === subject.optionId
  );
}

function isSameQuestion(payment: Payment, { subject }: Charge): boolean {
  return (
    payment.personId === subject.personId &&
    payment.questionId === subject.questionId
  );
}

/** In a single-answer question, a waiver or a debt is for the answer, whichever option it is. */
function isSameAnswer(payment: Payment, charge: Charge): boolean {
  return charge.isSingleAnswer
    ? isSameQuestion(payment, charge)
    : isSameOption(payment, charge);
}

/** Assigns `payment` to the unpaid part of `charges`, mutating them, and returns what is left of it. */
function allocatePayment(
  payment: Payment,
  charges: Charge[],
  generateId: PaymentIdGenerator,
): Payment[] {
  let remainder = payment;
  for (const charge of charges.filter(({ unpaidCents }) => unpaidCents > 0)) {
    const [assigned, surplus] = splitPayment(
      remainder,
      charge.unpaidCents,
      generateId,
    );
    charge.paidPayments.push({ ...assigned, ...charge.subject, flag: null });
    charge.unpaidCents -= assigned.amountCents;
    if (!surplus) return [];
    remainder = surplus;
  }
  return [remainder];
}

/**
 * Paid money covers its own option first, then the person's other choices in
 * the same question. Returns the surplus, flagged for review.
 */
function allocatePaidPayments(
  payments: Payment[],
  charges: Charge[],
  generateId: PaymentIdGenerator,
): Payment[] {
  let surplus = [
    ...payments.filter(({ flag }) => !flag),
    ...payments.filter(({ flag }) => flag),
  ];
  for (const isMatch of [isSameOption, isSameQuestion]) {
    surplus = surplus.flatMap((payment) =>
      allocatePayment(
        payment,
        charges.filter((charge) => isMatch(payment, charge)),
        generateId,
      ),
    );
  }
  return surplus.map((payment) => {
    const reason = charges.some((charge) => isSameOption(payment, charge))
      ? 'overpaid'
      : 'answerRemoved';
    return { ...payment, flag: payment.flag ?? { reason, outcome: null } };
  });
}

/** Money paid as the balance covers the deposit only once the balance is complete. */
function listInstallments({
  option,
  unpaidCents,
  paidPayments,
}: Charge): Installment[] {
  const paidDepositCents = sumAmounts(
    paidPayments.filter(({ part }) => part !== 'balance'),
  );
  const depositCents = Math.min(
    unpaidCents,
    Math.max(0, (option.depositCents ?? 0) - paidDepositCents),
  );
  const finalCents = unpaidCents - depositCents;
  const installments: Installment[] = [
    {
      part: 'deposit',
      amountCents: depositCents,
      dueAt: option.depositDeadline ?? option.payDeadline,
    },
    {
      part: finalCents === option.priceCents ? 'full' : 'balance',
      amountCents: finalCents,
      dueAt: option.payDeadline,
    },
  ];
  return installments.filter(({ amountCents }) => amountCents > 0);
}

/**
 * Reuses the installment's existing payments, so ids, rejections and waivers
 * persist. A waiver covers all of it unless it also has an owed payment.
 */
function buildUnpaidPayments(
  charge: Charge,
  installment: Installment,
  unpaidPayments: Payment[],
  generateId: PaymentIdGenerator,
): Payment[] {
  const existing = unpaidPayments.filter(
    (payment) =>
      (payment.isWaived ? isSameAnswer : isSameOption)(payment, charge) &&
      (payment.part === 'deposit') === (installment.part === 'deposit'),
  );
  const owed =
    existing.find((payment) => getPaymentStatus(payment) === 'rejected') ??
    existing.find(isOwed);
  const waived = existing.find(({ isWaived }) => isWaived);
  const fields = { ...charge.subject, ...installment, flag: null };

  if (waived && owed && waived.amountCents < installment.amountCents) {
    return [
      { ...waived, ...fields, amountCents: waived.amountCents },
      {
        ...owed,
        ...fields,
        amountCents: installment.amountCents - waived.amountCents,
      },
    ];
  }
  const base = waived ??
    owed ?? {
      id: generateId(charge.subject),
      originId: null,
      ...PENDING_FIELDS,
    };
  return [{ ...base, ...fields }];
}

/**
 * Returns the payments that the party's answers require. For each answer they
 * add up to its price. Paid money is never dropped; an unpaid payment without
 * an answer is, unless it is the debt of a late drop-out.
 */
export function settlePayments(party: Party, event: EventContent): Payment[] {
  const generateId = createPaymentIdGenerator(party.payments);
  const charges = listCharges(party, event);
  const surplus = allocatePaidPayments(
    party.payments.filter(isPaid),
    charges,
    generateId,
  );
  const unpaidPayments = party.payments.filter(
    (payment) => isOwed(payment) || payment.isWaived,
  );

  const chargePayments = charges.flatMap((charge) => [
    ...charge.paidPayments,
    ...listInstallments(charge).flatMap((installment) =>
      buildUnpaidPayments(charge, installment, unpaidPayments, generateId),
    ),
  ]);
  const lateDebts = unpaidPayments.filter(
    (payment) =>
      payment.flag?.reason === 'lateDropOut' &&
      !charges.some((charge) => isSameAnswer(payment, charge)),
  );
  const returned = party.payments.filter(
    (payment) => getPaymentStatus(payment) === 'returned',
  );
  return [...chargePayments, ...surplus, ...lateDebts, ...returned];
}
