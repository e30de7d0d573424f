import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountIntro } from '@/components/account/AccountIntro';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { EMAIL_INPUT_PROPS } from '@/components/forms/inputProps';
import { AppScreen } from '@/components/shell/AppScreen';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconChip } from '@/components/ui/IconChip';
import { useAction } from '@/hooks/useAction';
import { requestPasswordReset } from '@/lib/auth/signIn';
import { passwordResetSchema } from '@/schemas/accountForms';
import type { RouteProps } from '@/types/routes';

export function ResetPasswordScreen({
  navigation,
}: RouteProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: '' },
  });
  const request = useAction(async (email: string) => {
    await requestPasswordReset(email);
    setRecipient(email);
  });
  const submitForm = () =>
    void handleSubmit(({ email }) => request.run(email))();

  if (recipient) {
    return (
      <AppScreen
        footer={
          <Button
            label={t('auth.reset.backToSignIn')}
            onPress={() => navigation.popTo('Account', { mode: 'signIn' })}
          />
        }
      >
        <AccountIntro
          artwork={<IconChip icon="mail" tone="success" size={56} />}
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: recipient })}
        />
        <Button
          label={t('auth.reset.changeEmail')}
          variant="ghost"
          onPress={() => setRecipient(null)}
        />
      </AppScreen>
    );
  }

  return (
    <AppScreen
      footer={
        <Button
          label={t('auth.reset.submit')}
          isLoading={request.isPending}
          onPress={submitForm}
        />
      }
    >
      <AccountIntro
        artwork={<IconChip icon="key" size={56} />}
        title={t('auth.reset.title')}
        message={t('auth.reset.message')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={request.errorMessage} />
    </AppScreen>
  );
}
