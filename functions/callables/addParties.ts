import { randomUUID } from 'node:crypto';
import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { getNameKey } from '@/domain/names/shownName';
import { formatPlaceholderName } from '@/domain/party/persons';
import type { PartyCommand } from '@/schemas/commands';
import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import {
  applyCommands,
  buildParty,
  saveParty,
} from '@/functions/shared/parties';

/** Adds guests who do not use the app: all of them or, past a limit, none. */
export const addParties: UseCase<'addParties'> = (
  { eventId, parties, attending },
  context,
) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    await scope.unit.preload(
      parties.map(({ partyId }) => documentPaths.party(eventId, partyId)),
    );
    await scope.unit.preloadMatches(
      collectionPaths.parties(eventId),
      'nameKey',
      parties.map(({ name }) => getNameKey(name)),
    );

    for (const {
      partyId,
      name,
      companionNames,
      unnamedCompanionCount,
    } of parties) {
      if (await scope.unit.get(documentPaths.party(eventId, partyId))) continue;
      const placeholderNames = Array.from(
        { length: unnamedCompanionCount },
        (_, index) => formatPlaceholderName(index + 1),
      );
      const commands: PartyCommand[] = [
        { type: 'setAttendance', personIds: [partyId], attending },
      ];
      for (const companionName of [...companionNames, ...placeholderNames]) {
        commands.push({
          type: 'addCompanion',
          personId: randomUUID(),
          name: companionName,
          attending,
        });
      }
      const party = await buildParty(scope, { id: partyId, name });
      await saveParty(
        scope,
        await applyCommands(scope, party, commands, { isAdministrator: true }),
      );
    }
    return null;
  });
