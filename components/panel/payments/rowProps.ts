import type { PaymentGroup } from '@/domain/payments/paymentList';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

/** Rows are memoized, so every prop must keep its identity while `party` is unchanged. */
export type PaymentListRowProps = {
  event: EventRecord;
  party: Party;
  format: EventFormat;
  /** `null` where the list offers no selection. */
  isSelected: boolean | null;
  onSelect: (groups: PaymentGroup[], isSelected: boolean) => void;
  /** A `null` `paymentId` opens the whole party. */
  onOpen: (partyId: string, paymentId: string | null) => void;
};
