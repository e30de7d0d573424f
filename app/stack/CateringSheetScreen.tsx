import { useTranslation } from 'react-i18next';
import { CateringSheetView } from '@/components/panel/catering/CateringSheetView';
import { PartiesGate } from '@/components/shell/PartiesGate';
import type { RouteProps } from '@/types/routes';

export function CateringSheetScreen({ route }: RouteProps<'CateringSheet'>) {
  const { t } = useTranslation();
  return (
    <PartiesGate eventId={route.params.eventId} title={t('panel.tools.sheet')}>
      {(data) => <CateringSheetView {...data} />}
    </PartiesGate>
  );
}
