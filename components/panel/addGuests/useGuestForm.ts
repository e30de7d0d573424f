import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AddedAttending } from '@/components/panel/addGuests/AttendingField';
import { showToast } from '@/components/ui/showToast';
import { useAction } from '@/hooks/useAction';
import { createId } from '@/lib/createId';
import { callFunction } from '@/lib/firebase/callFunction';
import { guestFormSchema, type GuestFormValues } from '@/schemas/panel';

export function useGuestForm(eventId: string, attending: AddedAttending) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(guestFormSchema),
    defaultValues: { name: '', companions: [] },
  });
  // A retry for the same name reuses its id, so a lost reply adds nobody twice.
  const lastAttempt = useRef<{ name: string; partyId: string } | null>(null);

  const { run, isPending, errorMessage } = useAction(
    async ({ name, companions }: GuestFormValues) => {
      if (lastAttempt.current?.name !== name)
        lastAttempt.current = { name, partyId: createId() };
      const companionNames = companions.flatMap(
        (companion) => companion.name ?? [],
      );
      await callFunction('addParties', {
        eventId,
        attending,
        parties: [
          {
            ...lastAttempt.current,
            companionNames,
            unnamedCompanionCount: companions.length - companionNames.length,
          },
        ],
      });
      lastAttempt.current = null;
      reset();
      showToast(t('guestList.addedOne', { name }));
    },
  );

  return {
    control,
    typedName: useWatch({ control, name: 'name' }),
    isPending,
    errorMessage,
    addGuest: () => void handleSubmit((values) => void run(values))(),
  };
}

export type GuestForm = ReturnType<typeof useGuestForm>;
