import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { EMAIL_INPUT_PROPS } from '@/components/forms/inputProps';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAction } from '@/hooks/useAction';
import { useOwnContact } from '@/hooks/useOwnContact';
import { useSession } from '@/hooks/useSession';
import { createContactFormSchema } from '@/schemas/contactForm';
import type { ContactKind } from '@/schemas/profile';

type ContactFormProps = {
  kind: ContactKind;
  /** Saving also turns sharing on. */
  shouldShare: boolean;
  onDone: () => void;
};

const INPUT_PROPS = {
  phone: { icon: 'phone', inputMode: 'tel', autoComplete: 'tel' },
  email: EMAIL_INPUT_PROPS,
} as const;

export function ContactForm({ kind, shouldShare, onDone }: ContactFormProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const contact = useOwnContact(kind);
  const suggestion = kind === 'email' ? user?.email : null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      createContactFormSchema(kind, getLocales()[0].regionCode),
    ),
    defaultValues: { value: contact.text ?? suggestion ?? '' },
  });

  const saving = useAction(async (value: string | null) => {
    await contact.saveFields({
      value,
      isShared: value !== null && (shouldShare || contact.isShared),
    });
    onDone();
  });
  const submitForm = () =>
    void handleSubmit(({ value }) => saving.run(value))();

  return (
    <>
      <FormTextField
        {...INPUT_PROPS[kind]}
        control={control}
        name="value"
        label={t(`profile.contacts.${kind}.label`)}
        isLabelHidden
        hint={t(`profile.contacts.${kind}.hint`)}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={saving.errorMessage} />
      <Button
        label={t(shouldShare ? 'profile.contacts.saveAndShare' : 'common.save')}
        isLoading={saving.isPending}
        onPress={submitForm}
      />
      {contact.text ? (
        <Button
          label={t(`profile.contacts.${kind}.remove`)}
          variant="dangerGhost"
          isDisabled={saving.isPending}
          onPress={() => void saving.run(null)}
        />
      ) : null}
    </>
  );
}
