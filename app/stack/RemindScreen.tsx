import { useTranslation } from 'react-i18next';
import { RemindView } from '@/components/panel/remind/RemindView';
import { PartiesGate } from '@/components/shell/PartiesGate';
import { reminderTopicSchema } from '@/schemas/event';
import type { RouteProps } from '@/types/routes';

export function RemindScreen({ route }: RouteProps<'Remind'>) {
  const { t } = useTranslation();
  return (
    <PartiesGate eventId={route.params.eventId} title={t('panel.tools.remind')}>
      {(data) => (
        <RemindView
          {...data}
          initialTopic={reminderTopicSchema.safeParse(route.params.topic).data}
        />
      )}
    </PartiesGate>
  );
}
