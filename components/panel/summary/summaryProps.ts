import type { PanelData } from '@/components/shell/PartiesGate';
import type { AttendeeFilter } from '@/domain/panel/attendeeFilters';
import type { PaymentFilter } from '@/domain/payments/paymentList';
import type { PanelOverview } from '@/hooks/usePanelOverview';

export type SummaryProps = PanelData &
  PanelOverview & {
    onOpenAttendees: (filter: AttendeeFilter) => void;
    onOpenResponses: (questionId: string) => void;
    onOpenPayments: (filter: PaymentFilter) => void;
  };
