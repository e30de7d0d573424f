import { useTranslation } from 'react-i18next';
import { PersonalLinkGate } from '@/components/panel/party/PersonalLinkGate';
import { ShareableText } from '@/components/panel/ShareableText';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { buildEventLink } from '@/domain/invitation/eventCode';
import { buildPartyReminder } from '@/domain/panel/reminderTexts';
import { getPartyName } from '@/domain/party/persons';
import { useEventFormat } from '@/hooks/useEventFormat';
import { getAppConfig } from '@/lib/firebase/client';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type PartyReminderSheetProps = {
  event: EventRecord;
  /** The sheet is open while this is set. */
  party: Party | undefined;
  onClose: () => void;
};

function PartyReminder({ event, party }: { event: EventRecord; party: Party }) {
  const { t } = useTranslation();
  const { dateOptions } = useEventFormat(event);
  const renderText = (link: string) => (
    <ShareableText
      testID="party-reminder-text"
      isPrimary
      text={buildPartyReminder(party, { ...dateOptions, event, link })}
    />
  );

  if (party.hasMember)
    return renderText(buildEventLink(getAppConfig().linkOrigin, event.code));
  // The general link would add this guest a second time.
  return (
    <>
      <Text tone="secondary">{t('panel.remind.needsLink')}</Text>
      <PersonalLinkGate event={event} partyId={party.id}>
        {({ url }) => renderText(url)}
      </PersonalLinkGate>
    </>
  );
}

export function PartyReminderSheet({
  event,
  party,
  onClose,
}: PartyReminderSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={party !== undefined}
      onClose={onClose}
      title={
        party
          ? t('panel.remind.partySheetTitle', { name: getPartyName(party) })
          : t('panel.tools.remind')
      }
    >
      {party && <PartyReminder event={event} party={party} />}
    </Sheet>
  );
}
