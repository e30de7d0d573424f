import { useTranslation } from 'react-i18next';
import { PersonalLinkGate } from '@/components/panel/party/PersonalLinkGate';
import { ShareableText } from '@/components/panel/ShareableText';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getPartyName } from '@/domain/party/persons';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type PersonalLinkSheetProps = {
  event: EventRecord;
  party: Party;
  isOpen: boolean;
  onClose: () => void;
};

export function PersonalLinkSheet({
  event,
  party,
  ...sheetProps
}: PersonalLinkSheetProps) {
  const { t } = useTranslation();
  const { emoji, title } = event;
  return (
    <Sheet {...sheetProps} title={t('panel.link.title')}>
      <Text tone="secondary">
        {t(party.hasMember ? 'panel.link.restore' : 'panel.link.handOver', {
          name: getPartyName(party),
        })}
      </Text>
      <PersonalLinkGate event={event} partyId={party.id}>
        {({ url, expiryText }) => (
          <ShareableText
            testID="personal-link-text"
            isPrimary
            text={t('exports.personalLink', {
              emoji,
              title,
              time: expiryText,
              link: url,
            })}
          />
        )}
      </PersonalLinkGate>
    </Sheet>
  );
}
