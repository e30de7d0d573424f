import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountIntro } from '@/components/account/AccountIntro';
import { announceSignIn } from '@/components/account/announceSignIn';
import { GoogleButton } from '@/components/account/GoogleButton';
import { LabeledDivider } from '@/components/account/LabeledDivider';
import { BrandMark } from '@/components/brand/BrandMark';
import { EMAIL_INPUT_PROPS } from '@/components/forms/inputProps';
import { AppScreen } from '@/components/shell/AppScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stack } from '@/components/ui/Stack';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { getAppServices } from '@/lib/appServices';
import { signInWithEmail, signUpWithEmail } from '@/lib/auth/signIn';
import { signInSchema, signUpSchema, type Login } from '@/schemas/accountForms';
import type { RefusalCode } from '@/schemas/refusal';
import type { RouteProps } from '@/types/routes';

const FORM_MODES = ['signIn', 'signUp'] as const;
/** For an anonymous user, signing in merges and signing up links. */
const ANONYMOUS_PURPOSES = { signIn: 'merge', signUp: 'link' } as const;
const PASSWORD_REFUSALS: RefusalCode[] = [
  'wrongCredentials',
  'emailInUse',
  'weakPassword',
];

function GoogleAlternative() {
  const { t } = useTranslation();
  if (!getAppServices().requestGoogleIdToken) return null;
  return (
    <Stack gap="lg">
      <LabeledDivider label={t('auth.or')} />
      <GoogleButton />
    </Stack>
  );
}

export function AccountScreen({ route, navigation }: RouteProps<'Account'>) {
  const { t } = useTranslation();
  const { user } = useSession();
  const isSignIn = route.params.mode === 'signIn';
  const formMode = isSignIn ? 'signIn' : 'signUp';
  const purpose = user?.isAnonymous ? ANONYMOUS_PURPOSES[formMode] : formMode;
  const hasAccount = user?.isAnonymous === false;

  const { control, handleSubmit, setFocus, clearErrors } = useForm({
    resolver: zodResolver(isSignIn ? signInSchema : signUpSchema),
    defaultValues: { email: '', password: '' },
  });
  const authentication = useAction(async (login: Login) => {
    const authenticate = isSignIn ? signInWithEmail : signUpWithEmail;
    announceSignIn(await authenticate(login), t);
  });
  const { refusal, errorMessage } = authentication;
  const isPasswordRefused =
    refusal !== null && PASSWORD_REFUSALS.includes(refusal.code);
  const submitForm = () =>
    void handleSubmit((login) => authentication.run(login))();

  function changeMode(mode: typeof formMode) {
    clearErrors();
    authentication.clearError();
    navigation.setParams({ mode });
  }

  useFocusEffect(
    useCallback(() => {
      if (hasAccount) navigation.goBack();
    }, [hasAccount, navigation]),
  );

  return (
    <AppScreen
      footer={
        <>
          {errorMessage && !isPasswordRefused ? (
            <Banner tone="danger" message={errorMessage} />
          ) : null}
          <Button
            label={t(`auth.${purpose}.submit`)}
            isLoading={authentication.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FadeIn>
        <AccountIntro
          artwork={<BrandMark size={56} />}
          title={t(`auth.${purpose}.title`)}
          message={t(`auth.${purpose}.message`)}
        />
      </FadeIn>
      <Stack gap="lg">
        <SegmentedControl
          label={t('auth.modeLabel')}
          options={FORM_MODES.map((value) => ({
            value,
            label: t(`auth.modes.${value}`),
          }))}
          value={formMode}
          onChange={changeMode}
          isDisabled={authentication.isPending}
        />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('auth.email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <Stack gap="none">
          <FormTextField
            control={control}
            name="password"
            label={t('auth.password')}
            hint={isSignIn ? undefined : t('auth.passwordHint')}
            serverError={isPasswordRefused ? errorMessage : null}
            icon="lock"
            isPassword
            autoComplete={isSignIn ? 'current-password' : 'new-password'}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
          {isSignIn && (
            <Row justify="flex-end">
              <Button
                label={t('auth.forgotPassword')}
                variant="ghost"
                isSmall
                onPress={() => navigation.navigate('ResetPassword')}
              />
            </Row>
          )}
        </Stack>
        <Stack gap="xs">
          <GoogleAlternative />
          <Button
            label={t('auth.privacyLink')}
            icon="shield"
            variant="ghost"
            isSmall
            onPress={() => navigation.navigate('Privacy')}
          />
        </Stack>
      </Stack>
    </AppScreen>
  );
}
