import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Marks a change that the server has not confirmed. */
export function UnconfirmedBadge() {
  const { t } = useTranslation();
  return useIsOffline() ? (
    <Badge tone="warning" icon="clock" label={t('offline.waiting')} />
  ) : (
    <Badge icon="upload-cloud" label={t('offline.sending')} />
  );
}
