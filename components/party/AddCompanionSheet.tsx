import { useTranslation } from 'react-i18next';
import { PersonNameForm } from '@/components/party/PersonNameForm';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { GOING_OPTION_ID } from '@/constants/attendance';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import { createId } from '@/lib/createId';

type AddCompanionSheetProps = {
  editor: PartyEditor;
  isEventFull: boolean;
  isOpen: boolean;
  onClose: () => void;
};

/** Adds a companion as going or, if the event is full, to its waiting list. */
export function AddCompanionSheet({
  editor,
  isEventFull,
  isOpen,
  onClose,
}: AddCompanionSheetProps) {
  const { t } = useTranslation();
  const { context, format, submitCommand } = editor;
  const { priceCents } = context.event.attendance;

  function addCompanion(name: string) {
    const personId = createId();
    submitCommand({
      type: 'addCompanion',
      personId,
      name,
      attending: isEventFull ? 'unknown' : 'yes',
    });
    if (isEventFull)
      submitCommand({
        type: 'setWaiting',
        personId,
        optionId: GOING_OPTION_ID,
        isWaiting: true,
      });
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('event.party.addCompanion')}
    >
      {isEventFull && (
        <Banner
          tone="warning"
          icon="clock"
          title={t('refusals.eventFull')}
          message={t('answer.waitingList.grant')}
        />
      )}
      {priceCents ? (
        <Text tone="secondary">
          {t('event.party.companionPrice', {
            amount: format.formatCents(priceCents),
          })}
        </Text>
      ) : null}
      <PersonNameForm
        label={t('event.party.companionName')}
        submitLabel={
          isEventFull ? t('event.party.addToWaitingList') : t('common.add')
        }
        onSubmit={addCompanion}
      />
    </Sheet>
  );
}
