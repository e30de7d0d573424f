import { applyPartyCommand } from '@/domain/party/applyPartyCommand';
import { createParty } from '@/domain/party/persons';
import { reconcileParty } from '@/domain/party/reconcileParty';
import { applyPaymentReview } from '@/domain/payments/applyPaymentReview';
import { toPaymentItem } from '@/domain/payments/paymentRecords';
import { getPaymentStatus, isOwed } from '@/domain/payments/status';
import { buildContent, DAY_MS } from './eventContent';

export const NOW = Date.UTC(2027, 0, 10);

/** One party, whose guest has the id `pepe`, that the pure rules change step by step. */
export function createPartyFixture(fields) {
  let event = {
    ...buildContent({ startsAt: NOW + 30 * DAY_MS, ...fields }),
    status: 'active',
  };
  let party = createParty({
    id: 'pepe',
    name: 'Pepe',
    reference: 'AB001',
    createdAt: NOW,
  });
  const listItems = (isIncluded) =>
    party.payments.filter(isIncluded).map(toPaymentItem);

  function submit(command, context = {}) {
    party = applyPartyCommand(party, command, {
      event,
      isAdministrator: false,
      now: NOW,
      nextTicket: 1,
      ...context,
    });
  }

  return {
    submit,
    listItems,
    getParty: () => party,
    chooseOptions: (questionId, optionIds, context = {}) =>
      submit(
        { type: 'setAnswer', personIds: ['pepe'], questionId, optionIds },
        context,
      ),
    declarePayments: (isIncluded = isOwed) =>
      submit({
        type: 'declarePayments',
        items: listItems(isIncluded),
        method: 'card',
        note: null,
      }),
    reviewPayments(review, isIncluded = () => true) {
      party = applyPaymentReview(party, listItems(isIncluded), review, {
        event,
        reviewerId: 'olga',
        now: NOW,
      });
    },
    editEvent(changedFields) {
      event = { ...event, ...changedFields };
      party = reconcileParty(party, event);
    },
    /** One line for each payment: option, part, amount, status and flag. */
    describePayments: () =>
      party.payments.map((payment) =>
        [
          payment.optionId,
          payment.part,
          payment.amountCents,
          getPaymentStatus(payment),
          payment.flag?.reason,
        ]
          .filter(Boolean)
          .join(' '),
      ),
  };
}
