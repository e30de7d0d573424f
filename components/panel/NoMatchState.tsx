import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoMatchState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('panel.noMatchTitle')}
      message={t('panel.noMatchMessage')}
    />
  );
}
