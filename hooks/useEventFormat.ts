import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '@/domain/money';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { getDeviceTimeZone } from '@/lib/deviceTimeZone';
import type { EventContent } from '@/schemas/event';

/** Formatting for one event. `dateOptions` fits every function of `domain/dates`. */
export function useEventFormat({
  timeZone,
  currency,
}: Pick<EventContent, 'timeZone' | 'currency'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  return useMemo(
    () => ({
      now,
      dateOptions: {
        timeZone,
        language,
        now,
        t,
        viewerTimeZone: getDeviceTimeZone(),
      },
      formatCents: (cents: number) => formatAmount(cents, currency, language),
    }),
    [timeZone, currency, language, now, t],
  );
}

export type EventFormat = ReturnType<typeof useEventFormat>;
