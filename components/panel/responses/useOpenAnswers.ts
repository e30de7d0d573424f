import type { Attendee } from '@/domain/panel/attendees';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Returns a function that opens the attendee's answers for an administrator to edit. */
export function useOpenAnswers(
  eventId: string,
  { party, person }: Attendee,
): () => void {
  const navigation = useRootNavigation();
  return () =>
    navigation.navigate('Answer', {
      eventId,
      partyId: party.id,
      personId: person.id,
    });
}
