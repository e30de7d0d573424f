import { OutboxAlerts } from '@/components/offline/OutboxAlerts';
import { PartyPeopleList } from '@/components/party/PartyPeopleList';
import { PendingState } from '@/components/shell/PendingState';
import { Stack } from '@/components/ui/Stack';
import type { MemberEvent } from '@/hooks/useMemberships';
import { usePartyCommands } from '@/hooks/usePartyCommands';

type PartyPeopleProps = MemberEvent & {
  /** An active party. Defaults to the member's own. */
  partyId?: string;
};

/** Loads a party and lists its people, below any of its changes that failed. */
export function PartyPeople({ event, member, partyId }: PartyPeopleProps) {
  const state = usePartyCommands({ event, member }, partyId);
  if (state.status !== 'ready') return <PendingState status={state.status} />;
  return (
    <Stack>
      <OutboxAlerts eventId={event.id} outbox={state.data.outbox} />
      <PartyPeopleList editor={state.data} />
    </Stack>
  );
}
