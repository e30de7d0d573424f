import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { isAdministrator } from '@/domain/members/roles';
import type { CommandContext } from '@/domain/party/commandContext';
import { buildCommandSubject } from '@/domain/party/commandTargets';
import { buildPartyView, type PartyView } from '@/domain/party/partyView';
import { useEventFormat, type EventFormat } from '@/hooks/useEventFormat';
import { useLive } from '@/hooks/useLive';
import type { MemberEvent } from '@/hooks/useMemberships';
import { usePartyView } from '@/hooks/usePartyView';
import { useUserData } from '@/hooks/useUserData';
import type { LiveState } from '@/lib/live/liveResource';
import { liveSources } from '@/lib/live/sources';
import type { Outbox } from '@/lib/outbox';
import { getPartyOutbox } from '@/lib/partyOutbox';
import type { PartyCommand } from '@/schemas/commands';
import type { Member } from '@/schemas/member';
import type { Party } from '@/schemas/party';

/** Applies `command` optimistically and sends it in the background. Its identity is stable. */
export type SubmitCommand = (command: PartyCommand) => void;

export type PartyEditor = PartyView & {
  context: CommandContext;
  format: EventFormat;
  isOwnParty: boolean;
  /** Holds this party's pending and failed commands. */
  outbox: Outbox;
  submitCommand: SubmitCommand;
  /** Unlike `party`, includes the commands of a transition that has not rendered yet. */
  getLatestParty: () => Party;
};

function usePartySnapshot(
  member: Member,
  partyId: string,
): LiveState<Party | null> {
  const isOwnParty = partyId === member.partyId;
  const ownParty = useLive(isOwnParty ? liveSources.ownParty(member) : null);
  const parties = useLive(
    isOwnParty ? null : liveSources.parties(member.eventId),
  );
  if (isOwnParty) return ownParty;
  if (parties.status !== 'ready') return parties;
  return {
    status: 'ready',
    data: parties.data.find(({ id }) => id === partyId) ?? null,
  };
}

/** Reads and changes the user's own party or, for an administrator, the one with `partyId`. */
export function usePartyCommands(
  memberEvent: MemberEvent,
  partyId = memberEvent.member.partyId,
): LiveState<PartyEditor> {
  const { t } = useTranslation();
  const { event, member } = memberEvent;
  const format = useEventFormat(event);
  const userData = useUserData();
  const isOwnParty = partyId === member.partyId;
  const outbox =
    userData && !isOwnParty
      ? getPartyOutbox(userData, event.id, partyId)
      : userData?.outbox;
  const view = usePartyView(
    memberEvent,
    usePartySnapshot(member, partyId),
    outbox,
  );

  const submitCommand = useLatestCallback((command: PartyCommand) => {
    if (!view.data) return;
    const subject = buildCommandSubject(command, view.data.party, event, t);
    outbox?.enqueueCommand({ eventId: event.id, command, subject });
  });

  if (view.status !== 'ready') return view;
  if (!outbox) return { status: 'denied' };
  const context = {
    event,
    isAdministrator: isAdministrator(member),
    now: format.now,
  };
  return {
    status: 'ready',
    data: {
      ...view.data,
      context,
      format,
      isOwnParty,
      outbox,
      submitCommand,
      getLatestParty: () =>
        buildPartyView(view.data.confirmedParty, outbox.getItems(), context)
          .party,
    },
  };
}
