import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '@/domain/money';
import { getDeviceTimeZone } from '@/lib/deviceTimeZone';
import type { EventContent } from '@/schemas/event';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';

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
