import type { CommandContext } from '@/domain/party/commandContext';
import { isPendingForEvent } from '@/domain/party/outboxItems';
import { replayCommands } from '@/domain/party/replayCommands';
import { isStampApplied } from '@/domain/party/stamps';
import type { PartyCommand } from '@/schemas/commands';
import type { OutboxItem } from '@/schemas/outbox';
import type { Party } from '@/schemas/party';

export type PartyView = {
  /** The last server snapshot with `pendingCommands` replayed over it. */
  party: Party;
  /** Only what the server has confirmed. A place counts as held only if it is here. */
  confirmedParty: Party;
  pendingCommands: PartyCommand[];
};

/** Replays those of `items` that are pending for the event and that `confirmedParty` does not include yet. */
export function buildPartyView(
  confirmedParty: Party,
  items: OutboxItem[],
  context: CommandContext,
): PartyView {
  const pendingCommands = items
    .filter(
      (item) =>
        isPendingForEvent(item, context.event.id) &&
        !isStampApplied(confirmedParty, item.stamp),
    )
    .map(({ command }) => command);
  const party = replayCommands(confirmedParty, pendingCommands, context);
  return { party, confirmedParty, pendingCommands };
}
