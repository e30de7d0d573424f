import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/showToast';
import { listGoingPersons } from '@/domain/panel/attendees';
import {
  computeDropOutImpact,
  describeDropOutImpact,
} from '@/domain/party/dropOutImpact';
import { getPartyName } from '@/domain/party/persons';
import { useAction } from '@/hooks/useAction';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { callFunction } from '@/lib/firebase/callFunction';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

export function usePartyRemoval(event: EventRecord, party: Party) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { now, formatCents } = useEventFormat(event);
  const name = getPartyName(party);
  const { run, isPending, errorMessage } = useAction(() =>
    callFunction('removeParty', { eventId: event.id, partyId: party.id }),
  );

  function describeRemoval(): string {
    const personIds = party.persons.map(({ id }) => id);
    const impact = computeDropOutImpact(party, personIds, {
      event,
      isAdministrator: true,
      now,
    });
    return [
      personIds.length > 1 &&
        t('panel.party.removeCompanions', { count: personIds.length - 1 }),
      // An administrator counts one place a person, however many limited options they hold.
      describeDropOutImpact(
        { ...impact, placeCount: listGoingPersons(party).length },
        formatCents,
        t,
      ),
      t(
        party.hasMember
          ? 'panel.party.removeMember'
          : 'panel.party.removeListed',
      ),
    ]
      .filter(Boolean)
      .join(' ');
  }

  async function removeParty() {
    const isConfirmed = await confirm({
      title: t('panel.party.removeTitle', { name }),
      message: describeRemoval(),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await run())) return;
    showToast(t('panel.party.removed', { name }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return { removeParty, isPending, errorMessage };
}
