import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { confirm } from '@/components/ui/confirm';
import { sumAmounts } from '@/domain/payments/totals';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { Payment } from '@/schemas/payment';

type DeclaredBannerProps = {
  /** The party's declared payments. */
  payments: Payment[];
  format: EventFormat;
  onWithdraw: (payments: Payment[]) => void;
};

export function DeclaredBanner({
  payments,
  format,
  onWithdraw,
}: DeclaredBannerProps) {
  const { t } = useTranslation();
  const amount = format.formatCents(sumAmounts(payments));

  async function confirmWithdrawal() {
    const isConfirmed = await confirm({
      title: t('payments.withdraw.confirmTitle', { amount }),
      message: t('payments.withdraw.confirmMessage'),
      confirmLabel: t('payments.withdraw.confirm'),
    });
    if (isConfirmed) onWithdraw(payments);
  }

  return (
    <Banner
      icon="send"
      title={t('payments.withdraw.title', { amount })}
      message={t('payments.withdraw.message')}
      action={{
        label: t('payments.withdraw.all', { count: payments.length }),
        onPress: () => void confirmWithdrawal(),
      }}
    />
  );
}
