import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { announceSignIn } from '@/components/account/announceSignIn';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { GOOGLE_LOGO_PATHS } from '@/constants/googleLogo';
import { useAction } from '@/hooks/useAction';
import { getAppServices } from '@/lib/appServices';
import { signInWithGoogle } from '@/lib/auth/signIn';

function GoogleLogo() {
  return (
    <Svg width={18} height={18} viewBox="0 0 18 18" aria-hidden>
      {GOOGLE_LOGO_PATHS.map((pathProps) => (
        <Path key={pathProps.fill} {...pathProps} />
      ))}
    </Svg>
  );
}

/** Signs in, links or merges, as the session requires. Renders nothing if Google sign-in is not configured. */
export function GoogleButton() {
  const { t } = useTranslation();
  const { requestGoogleIdToken } = getAppServices();
  const signIn = useAction(async () => {
    const idToken = await requestGoogleIdToken?.();
    if (idToken) announceSignIn(await signInWithGoogle(idToken), t);
  });
  if (!requestGoogleIdToken) return null;

  return (
    <Stack gap="sm">
      <Button
        label={t('auth.google')}
        leading={<GoogleLogo />}
        variant="secondary"
        isLoading={signIn.isPending}
        onPress={() => void signIn.run()}
      />
      <ErrorBanner message={signIn.errorMessage} />
    </Stack>
  );
}
