import { applyPartyCommand } from '@/domain/party/applyPartyCommand';
import type { CommandContext } from '@/domain/party/commandContext';
import { reconcileParty } from '@/domain/party/reconcileParty';
import { RefusalError } from '@/domain/refusal';
import type { PartyCommand } from '@/schemas/commands';
import type { Party } from '@/schemas/party';

/** Real tickets start at 1, so an unconfirmed waiting-list entry has no queue position. */
const UNCONFIRMED_TICKET = 0;

/** Returns a server snapshot with `commands` applied over it, skipping any that the rule refuses. */
export function replayCommands(
  party: Party,
  commands: PartyCommand[],
  context: CommandContext,
): Party {
  return commands.reduce(
    (current, command) => {
      try {
        return applyPartyCommand(current, command, {
          ...context,
          nextTicket: UNCONFIRMED_TICKET,
        });
      } catch (error) {
        if (error instanceof RefusalError) return current;
        throw error;
      }
    },
    reconcileParty(party, context.event),
  );
}
