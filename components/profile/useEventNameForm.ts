import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { dequal } from 'dequal';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '@/components/forms/confirmDiscard';
import { cleanTypedNames } from '@/components/profile/cleanTypedNames';
import { useRevealConfirmation } from '@/components/profile/useRevealConfirmation';
import { showToast } from '@/components/ui/showToast';
import {
  applyEventNameValues,
  toEventNameValues,
  type NameSettings,
} from '@/domain/names/nameSettings';
import { useAction } from '@/hooks/useAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { callFunction } from '@/lib/firebase/callFunction';
import { eventNameSchema, type EventNameValues } from '@/schemas/nameForms';
import type { Appearance, ProfileNames } from '@/schemas/profile';

export function useEventNameForm(eventId: string, settings: NameSettings) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const confirmReveal = useRevealConfirmation();
  const savedValues = toEventNameValues(
    settings.names,
    settings.appearances[eventId],
  );
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(eventNameSchema),
    values: savedValues,
    // The server's profile may replace a cached one while the user edits.
    resetOptions: { keepDirtyValues: true },
  });
  const [source, fullName, nickname, shareFullName] = useWatch({
    control,
    name: ['source', 'fullName', 'nickname', 'shareFullName'],
  });
  const typedValues = {
    ...cleanTypedNames(fullName, nickname),
    source,
    shareFullName,
  };
  const draft = applyEventNameValues(settings.names, typedValues);
  const isUnsaved = !dequal(
    draft,
    applyEventNameValues(settings.names, savedValues),
  );

  const saving = useAction(
    async (names: ProfileNames, appearance: Appearance) => {
      // In this order, a failure between the calls leaves the full name hidden.
      await callFunction('setAppearance', { eventId, appearance });
      if (!dequal(names, settings.names))
        await callFunction('updateProfile', names);
      showToast(t('common.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  );

  async function confirmAndSave(values: EventNameValues) {
    const { names, appearance } = applyEventNameValues(settings.names, values);
    const appearances = { ...settings.appearances, [eventId]: appearance };
    if (await confirmReveal(settings, { names, appearances }))
      await saving.run(names, appearance);
  }

  usePreventRemove(isUnsaved && !saving.isPending, async ({ data }) => {
    const shouldDiscard = await confirmDiscard(t, {
      title: t('profile.eventName.discardTitle'),
      message: t('profile.eventName.discardMessage'),
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  return {
    control,
    source,
    draft,
    isUnsaved,
    isSaving: saving.isPending,
    errorMessage: saving.errorMessage,
    setSource: (value: EventNameValues['source']) =>
      setValue('source', value, { shouldDirty: true }),
    setShareFullName: (value: boolean) =>
      setValue('shareFullName', value, { shouldDirty: true }),
    saveAppearance: () => void handleSubmit(confirmAndSave)(),
  };
}

export type EventNameForm = ReturnType<typeof useEventNameForm>;
