import { useTranslation } from 'react-i18next';
import { AdministratorsView } from '@/components/settings/AdministratorsView';
import { AppScreen } from '@/components/shell/AppScreen';
import { PartiesGate, type PanelData } from '@/components/shell/PartiesGate';
import { PendingState } from '@/components/shell/PendingState';
import { useLive } from '@/hooks/useLive';
import { liveSources } from '@/lib/live/sources';
import type { RouteProps } from '@/types/routes';

function AdministratorsContent({ event, member, parties }: PanelData) {
  const { t } = useTranslation();
  const state = useLive(liveSources.administrators(event.id));

  return (
    <AppScreen
      title={t('settings.administrators.title')}
      subtitle={event.title}
      isScrollable={false}
    >
      {state.status === 'ready' ? (
        <AdministratorsView
          member={member}
          administrators={state.data}
          parties={parties}
        />
      ) : (
        <PendingState status={state.status} />
      )}
    </AppScreen>
  );
}

export function AdministratorsScreen({ route }: RouteProps<'Administrators'>) {
  const { t } = useTranslation();
  return (
    <PartiesGate
      eventId={route.params.eventId}
      title={t('settings.administrators.title')}
    >
      {(data) => <AdministratorsContent {...data} />}
    </PartiesGate>
  );
}
