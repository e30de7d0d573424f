import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSheet } from '@/components/settings/MessageSheet';
import {
  saveEventFields,
  useGuestOptions,
} from '@/components/settings/useGuestOptions';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { LIMITS } from '@/constants/limits';
import { describeRefusal } from '@/domain/refusal';
import type { EventRecord } from '@/schemas/event';
import type { Notice } from '@/schemas/notice';
import { createLineSchema } from '@/schemas/text';

type GuestOptionsSectionProps = {
  event: EventRecord;
  onNotice: (notice: Notice | null) => void;
};

const reasonSchema = createLineSchema(LIMITS.noteLength);

export function GuestOptionsSection({
  event,
  onNotice,
}: GuestOptionsSectionProps) {
  const { t } = useTranslation();
  const { options, saveOptions, refusal } = useGuestOptions(event);
  const [isReasonSheetOpen, setIsReasonSheetOpen] = useState(false);
  const reason = options.fullNameRequest;

  function toggleFullNameRequest(isRequested: boolean) {
    if (isRequested) setIsReasonSheetOpen(true);
    else void saveOptions({ fullNameRequest: null });
  }

  async function requestFullNames(fullNameRequest: string) {
    const { notice } = await saveEventFields(event, { fullNameRequest });
    onNotice(notice);
  }

  return (
    <Section
      title={t('settings.guests.title')}
      subtitle={t('settings.guests.subtitle')}
    >
      {refusal && (
        <Banner
          tone="danger"
          title={t('settings.guests.notSaved')}
          message={describeRefusal(refusal, t)}
        />
      )}
      <ListGroup>
        <SwitchRow
          icon="eye-off"
          label={t('settings.guests.hideGuestList')}
          detail={t('settings.guests.hideGuestListDetail')}
          value={options.isGuestListHidden}
          onChange={(isGuestListHidden) =>
            void saveOptions({ isGuestListHidden })
          }
        />
        <SwitchRow
          icon="user-check"
          label={t('settings.fullNames.title')}
          detail={
            reason === null
              ? t('settings.fullNames.detail')
              : t('settings.fullNames.currentReason', { reason })
          }
          value={reason !== null}
          onChange={toggleFullNameRequest}
        />
        <SwitchRow
          icon="lock"
          label={t('settings.guests.closeJoining')}
          detail={t('settings.guests.closeJoiningDetail')}
          value={!options.isJoiningOpen}
          onChange={(isClosed) =>
            void saveOptions({ isJoiningOpen: !isClosed })
          }
        />
        <Stepper
          label={t('settings.guests.companionLimit')}
          detail={t('settings.guests.companionLimitDetail')}
          value={options.companionLimit}
          max={LIMITS.companionsPerParty}
          onChange={(companionLimit) => void saveOptions({ companionLimit })}
        />
      </ListGroup>
      <MessageSheet
        isOpen={isReasonSheetOpen}
        onClose={() => setIsReasonSheetOpen(false)}
        title={t('settings.fullNames.title')}
        consequences={[
          { icon: 'bell', text: t('settings.fullNames.notification') },
          { icon: 'user-check', text: t('settings.fullNames.consent') },
        ]}
        fieldLabel={t('settings.fullNames.reason')}
        placeholder={t('settings.fullNames.placeholder')}
        schema={reasonSchema}
        maxLength={LIMITS.noteLength}
        submitLabel={t('settings.fullNames.submit')}
        onSubmit={requestFullNames}
      />
    </Section>
  );
}
