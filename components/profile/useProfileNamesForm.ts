import { zodResolver } from '@hookform/resolvers/zod';
import { dequal } from 'dequal';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { cleanTypedNames } from '@/components/profile/cleanTypedNames';
import { useRevealConfirmation } from '@/components/profile/useRevealConfirmation';
import { showToast } from '@/components/ui/showToast';
import type { NameSettings } from '@/domain/names/nameSettings';
import { useAction } from '@/hooks/useAction';
import { callFunction } from '@/lib/firebase/callFunction';
import { profileNamesSchema, type ProfileNames } from '@/schemas/profile';

export function useProfileNamesForm(settings: NameSettings) {
  const { t } = useTranslation();
  const confirmReveal = useRevealConfirmation();
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: zodResolver(profileNamesSchema),
    values: settings.names,
  });
  const [fullName, nickname, showNickname] = useWatch({
    control,
    name: ['fullName', 'nickname', 'showNickname'],
  });
  const typedNames: ProfileNames = {
    ...cleanTypedNames(fullName, nickname),
    showNickname,
  };

  const saving = useAction(async (names: ProfileNames) => {
    await callFunction('updateProfile', names);
    Keyboard.dismiss();
    showToast(t('common.saved'));
  });

  async function confirmAndSave(names: ProfileNames) {
    if (await confirmReveal(settings, { ...settings, names }))
      await saving.run(names);
  }

  return {
    control,
    typedNames,
    isUnsaved: !dequal(typedNames, settings.names),
    isSaving: saving.isPending,
    errorMessage: saving.errorMessage,
    setShowNickname: (isShown: boolean) => setValue('showNickname', isShown),
    saveNames: () => void handleSubmit(confirmAndSave)(),
    discardChanges() {
      saving.clearError();
      reset();
    },
  };
}

export type ProfileNamesForm = ReturnType<typeof useProfileNamesForm>;
