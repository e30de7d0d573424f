import { useState } from 'react';
import type { Party } from '@/schemas/party';

/**
 * Tracks which payment of `party` a sheet shows. The id is dropped when its
 * payment is deleted, because a later payment can reuse it.
 */
export function useOpenPayment(party: Party | undefined) {
  const [paymentId, setPaymentId] = useState<string | null>(null);
  const payment = party?.payments.find(({ id }) => id === paymentId);
  if (paymentId !== null && !payment) setPaymentId(null);
  return [payment, setPaymentId] as const;
}
