import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import { sortPartiesByName } from '@/domain/party/sortParties';
import {
  buildPaymentSearchText,
  createPaymentMatcher,
} from '@/domain/payments/paymentSearch';
import {
  getPaymentStatus,
  isDeclared,
  isOverdue,
  isOwed,
  needsReview,
} from '@/domain/payments/status';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

export const PAYMENT_FILTERS = [
  'all',
  'unpaid',
  'declared',
  'validated',
  'review',
] as const;
export type PaymentFilter = (typeof PAYMENT_FILTERS)[number];

export type PaymentIndexEntry = {
  party: Party;
  searchText: string;
  paymentsByFilter: Record<PaymentFilter, Payment[]>;
};

/** Some of one party's payments. */
export type PaymentGroup = { party: Party; payments: Payment[] };

export type PaymentListRow =
  | ({ type: 'party'; id: string } & PaymentGroup)
  | { type: 'payment'; id: string; party: Party; payment: Payment };

type PaymentSection = { id: string; rows: PaymentListRow[] };

/** The filters whose payments each await a decision, and so get a row of their own. */
const ITEMIZED_FILTERS: PaymentFilter[] = ['declared', 'review'];

// An unchanged party keeps its identity between snapshots, so a live change rebuilds one entry.
const getIndexEntry = memoizeByIdentity((party: Party): PaymentIndexEntry => {
  const { payments } = party;
  return {
    party,
    searchText: buildPaymentSearchText(party),
    paymentsByFilter: {
      all: payments,
      unpaid: payments.filter(isOwed),
      declared: payments.filter(isDeclared),
      validated: payments.filter(
        (payment) => getPaymentStatus(payment) === 'validated',
      ),
      review: payments.filter(needsReview),
    },
  };
});

/** Returns `all` for a missing or unknown route parameter. */
export function parsePaymentFilter(value: string | undefined): PaymentFilter {
  return PAYMENT_FILTERS.find((filter) => filter === value) ?? 'all';
}

/** Indexes the parties that have payments: those with an overdue one first, then by shown name. */
export function buildPaymentIndex(
  parties: readonly Party[],
  now: number,
): PaymentIndexEntry[] {
  const entries = sortPartiesByName(parties)
    .filter(({ payments }) => payments.length > 0)
    .map(getIndexEntry);
  const hasOverduePayment = ({ paymentsByFilter }: PaymentIndexEntry) =>
    paymentsByFilter.unpaid.some((payment) => isOverdue(payment, now));
  return [
    ...entries.filter(hasOverduePayment),
    ...entries.filter((entry) => !hasOverduePayment(entry)),
  ];
}

export function countPayments(
  index: readonly PaymentIndexEntry[],
  filter: PaymentFilter,
): number {
  return index.reduce(
    (count, entry) => count + entry.paymentsByFilter[filter].length,
    0,
  );
}

/** Each group's `payments` keeps its identity while its party is unchanged. */
export function selectPaymentGroups(
  index: readonly PaymentIndexEntry[],
  filter: PaymentFilter,
  query: string,
): PaymentGroup[] {
  return index
    .filter(createPaymentMatcher(query))
    .map(({ party, paymentsByFilter }) => ({
      party,
      payments: paymentsByFilter[filter],
    }))
    .filter(({ payments }) => payments.length > 0);
}

function buildPartyRow({ party, payments }: PaymentGroup): PaymentListRow {
  return { type: 'party', id: party.id, party, payments };
}

/** The row of a party with one payment represents that payment. */
function buildItemizedSection(group: PaymentGroup): PaymentSection {
  const { party, payments } = group;
  const paymentRows = payments.map((payment): PaymentListRow => ({
    type: 'payment',
    id: payment.id,
    party,
    payment,
  }));
  return {
    id: party.id,
    rows: [buildPartyRow(group), ...(payments.length > 1 ? paymentRows : [])],
  };
}

/** Returns a section for each party under an itemized filter, and otherwise one section of party rows. */
export function buildPaymentSections(
  groups: readonly PaymentGroup[],
  filter: PaymentFilter,
): PaymentSection[] {
  return ITEMIZED_FILTERS.includes(filter)
    ? groups.map(buildItemizedSection)
    : [{ id: 'parties', rows: groups.map(buildPartyRow) }];
}
