import { documentPaths } from '@/domain/documentPaths';
import { buildEventPreview } from '@/domain/event/buildEventPreview';
import { RefusalError } from '@/domain/refusal';
import type { InvitationLookup } from '@/schemas/callables';
import type { RequestContext } from '@/functions/backend';
import { getDocument } from '@/functions/store/database';

export async function loadInvitation(
  eventId: string,
  { backend, caller }: RequestContext,
): Promise<InvitationLookup> {
  const { database } = backend;
  const [event, places, member, profile] = await Promise.all([
    getDocument(database, documentPaths.event(eventId)),
    getDocument(database, documentPaths.places(eventId)),
    caller &&
      getDocument(database, documentPaths.member(eventId, caller.userId)),
    caller && getDocument(database, documentPaths.profile(caller.userId)),
  ]);
  if (!event || !places) throw new RefusalError('eventNotFound');
  return {
    preview: buildEventPreview(event, places, backend.getNow()),
    joinedEventId: member && !member.removed ? eventId : null,
    callerNames: profile && {
      fullName: profile.fullName,
      nickname: profile.nickname,
      showNickname: profile.showNickname,
    },
  };
}
