import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { Stack } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { useAction } from '@/hooks/useAction';
import { callFunction } from '@/lib/firebase/callFunction';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type CompanionLimitFormProps = {
  event: EventRecord;
  party: Party;
  onClose: () => void;
};

function CompanionLimitForm({
  event,
  party,
  onClose,
}: CompanionLimitFormProps) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(
    party.companionLimit ?? event.companionLimit,
  );
  const { run, isPending, errorMessage } = useAction(
    async (companionLimit: number | null) => {
      await callFunction('setCompanionLimit', {
        eventId: event.id,
        partyId: party.id,
        companionLimit,
      });
      onClose();
      showToast(t('common.saved'));
    },
  );

  return (
    <>
      <Text tone="secondary">{t('panel.limit.explanation')}</Text>
      <Stepper
        isFlush
        label={t('panel.limit.companions')}
        value={limit}
        max={LIMITS.companionsPerParty}
        onChange={setLimit}
      />
      <ErrorBanner message={errorMessage} />
      <Stack gap="sm">
        <Button
          label={t('common.save')}
          isLoading={isPending}
          onPress={() => void run(limit)}
        />
        {party.companionLimit !== null && (
          <Button
            variant="ghost"
            label={t('panel.limit.reset', { count: event.companionLimit })}
            isDisabled={isPending}
            onPress={() => void run(null)}
          />
        )}
      </Stack>
    </>
  );
}

export function CompanionLimitSheet({
  isOpen,
  ...formProps
}: CompanionLimitFormProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={t('panel.limit.title')}
    >
      <CompanionLimitForm {...formProps} />
    </Sheet>
  );
}
