import { useTranslation } from 'react-i18next';
import { SeatingView } from '@/components/panel/seating/SeatingView';
import { AppScreen } from '@/components/shell/AppScreen';
import { PartiesGate } from '@/components/shell/PartiesGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { listSeatingQuestions } from '@/domain/panel/seating';
import type { RouteProps } from '@/types/routes';

export function SeatingScreen({ route, navigation }: RouteProps<'Seating'>) {
  const { t } = useTranslation();
  const { eventId, questionId } = route.params;
  const title = t('panel.tools.seating');

  return (
    <PartiesGate eventId={eventId} title={title}>
      {({ event, parties }) => {
        const question = listSeatingQuestions(event).find(
          ({ id }) => id === questionId,
        );
        if (question)
          return (
            <SeatingView
              eventId={eventId}
              question={question}
              parties={parties}
            />
          );
        return (
          <AppScreen title={title}>
            <EmptyState
              icon="grid"
              title={t('panel.seating.missingTitle')}
              message={t('panel.seating.missingMessage')}
              action={{
                label: t('panel.seating.editQuestions'),
                onPress: () =>
                  navigation.replace('EditEvent', {
                    eventId,
                    section: 'questions',
                  }),
              }}
            />
          </AppScreen>
        );
      }}
    </PartiesGate>
  );
}
