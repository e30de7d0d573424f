import { useTranslation } from 'react-i18next';
import { InviteTile } from '@/components/event/InviteTile';
import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Row';
import { isAdministrator } from '@/domain/members/roles';
import { needsReminder } from '@/domain/party/progress';
import { computePaymentTotals } from '@/domain/payments/totals';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useOwnParty } from '@/hooks/useOwnParty';
import { useRootNavigation } from '@/hooks/useRootNavigation';

function PanelTiles({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <Row gap="md" align="stretch" isWrapping>
      <ActionTile
        icon="bar-chart-2"
        tone="teal"
        title={t('home.tiles.panel')}
        subtitle={t('home.tiles.panelDetail')}
        onPress={() =>
          navigation.navigate('Panel', { eventId, screen: 'Summary' })
        }
      />
      <InviteTile eventId={eventId} />
    </Row>
  );
}

function GuestTiles({ event, member }: MemberEvent) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { now, formatCents } = useEventFormat(event);
  const party = useOwnParty({ event, member }).data?.party;

  function describeAnswers() {
    if (!party) return t('common.loading');
    return t(
      needsReminder(party, 'answer', event, now)
        ? 'home.tiles.answersMissing'
        : 'home.tiles.answersDone',
    );
  }

  function describePayments() {
    if (!party) return t('common.loading');
    const { owedCents } = computePaymentTotals(party.payments, now);
    return owedCents > 0
      ? t('event.tasks.owed', { amount: formatCents(owedCents) })
      : t('home.tiles.nothingOwed');
  }

  return (
    <Row gap="md" align="stretch" isWrapping>
      <ActionTile
        icon="check-square"
        tone="teal"
        title={t('home.tiles.answers')}
        subtitle={describeAnswers()}
        onPress={() => navigation.navigate('Event', { eventId: event.id })}
      />
      <ActionTile
        icon="credit-card"
        tone="yellow"
        title={t('home.tiles.payments')}
        subtitle={describePayments()}
        onPress={() => navigation.navigate('MyPayments', { eventId: event.id })}
      />
    </Row>
  );
}

/** Shortcuts to what the user does most in this event. */
export function NextEventTiles({ event, member }: MemberEvent) {
  return isAdministrator(member) ? (
    <PanelTiles eventId={event.id} />
  ) : (
    <GuestTiles event={event} member={member} />
  );
}
