import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { OTHER_NAME_INPUT_PROPS } from '@/components/forms/inputProps';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Stack } from '@/components/ui/Stack';
import { nameSchema } from '@/schemas/text';

type PersonNameFormProps = {
  label: string;
  /** Set when renaming. The button then appears only once the name is edited. */
  currentName?: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
};

const formSchema = z.object({ name: nameSchema });

export function PersonNameForm({
  label,
  currentName,
  submitLabel,
  onSubmit,
}: PersonNameFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: currentName ?? '' },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const isNew = currentName === undefined;

  function submitName() {
    // The form stays mounted during its sheet's exit animation.
    if (isSubmitting || isSubmitSuccessful) return;
    void handleSubmit(({ name }) => onSubmit(name))();
  }

  return (
    <Stack gap="lg">
      <FormTextField
        control={control}
        name="name"
        label={label}
        hint={t('event.party.nameHint')}
        autoFocus={isNew}
        {...OTHER_NAME_INPUT_PROPS}
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      {(isNew || isDirty) && (
        <Button label={submitLabel} onPress={submitName} />
      )}
    </Stack>
  );
}
