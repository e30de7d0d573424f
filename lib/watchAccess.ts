import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { isAdministrator } from '@/domain/members/roles';
import type { Member } from '@/schemas/member';
import { liveSources } from './live/sources';
import type { UserData } from './userData';

/**
 * Clears an event's data from memory and from the device when its membership
 * ends, and the panel's when the role ends. Firestore may tell an open listener
 * only at its next change. Returns a function that stops.
 */
export function watchAccess(userData: UserData): () => void {
  const resource = userData.getResource(
    liveSources.memberships(userData.userId),
  );
  let previousMembers: Member[] = resource.getState().data ?? [];

  return resource.subscribe(() => {
    const members = resource.getState().data;
    if (!members) return;
    for (const previous of previousMembers) {
      const { eventId } = previous;
      const current = members.find((member) => member.eventId === eventId);
      if (!current) userData.revokeResources(documentPaths.event(eventId));
      else if (isAdministrator(previous) && !isAdministrator(current))
        userData.revokeResources(collectionPaths.parties(eventId));
    }
    const hasNewAccess = members.some(
      ({ eventId, role }) =>
        !previousMembers.some(
          (previous) => previous.eventId === eventId && previous.role === role,
        ),
    );
    previousMembers = members;
    if (hasNewAccess) userData.retryFailedResources();
  });
}
