import { documentPaths } from '@/domain/documentPaths';
import {
  applyPaymentReview,
  listReviewedItems,
} from '@/domain/payments/applyPaymentReview';
import { sumAmounts } from '@/domain/payments/totals';
import { RefusalError } from '@/domain/refusal';
import type { PaymentItem, PaymentReview } from '@/schemas/commands';
import type { UseCase } from '@/functions/backend';
import { runAsMember, type MemberScope } from '@/functions/shared/access';
import { requireParty } from '@/functions/shared/documents';
import { addHistoryEntry } from '@/functions/shared/history';
import { addNotice } from '@/functions/shared/notices';
import { saveParty } from '@/functions/shared/parties';

async function reviewParty(
  scope: MemberScope,
  partyId: string,
  items: PaymentItem[],
  review: PaymentReview,
) {
  const { event, now } = scope;
  const reviewerId = scope.member.partyId;
  const party = await requireParty(scope, partyId);
  await saveParty(
    scope,
    applyPaymentReview(party, items, review, { event, reviewerId, now }),
  );

  addHistoryEntry(scope, {
    action: review.type === 'resolve' ? review.outcome : review.type,
    partyId,
    actorId: reviewerId,
    items: listReviewedItems(items, review),
    method: review.type === 'record' ? review.method : null,
    note: review.type === 'reject' ? review.reason : null,
  });
  if (review.type === 'reject' && party.hasMember) {
    await addNotice(
      scope,
      { authorId: reviewerId, audience: partyId },
      {
        kind: 'paymentRejected',
        amountCents: sumAmounts(items),
        body: review.reason,
      },
    );
  }
}

/** Applies one review to all of `items` or, if any has changed, to none. */
export const reviewPayments: UseCase<'reviewPayments'> = (
  { eventId, review, items },
  context,
) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    const itemsByParty = new Map<string, PaymentItem[]>();
    for (const { partyId, ...item } of items)
      itemsByParty.set(partyId, [...(itemsByParty.get(partyId) ?? []), item]);

    const needsOneParty =
      review.type === 'transfer' ||
      ('receivedCents' in review && review.receivedCents !== null);
    if (needsOneParty && itemsByParty.size > 1)
      throw new RefusalError('invalidInput');

    await scope.unit.preload(
      [...itemsByParty.keys()].map((partyId) =>
        documentPaths.party(eventId, partyId),
      ),
    );
    for (const [partyId, partyItems] of itemsByParty)
      await reviewParty(scope, partyId, partyItems, review);
    return null;
  });
