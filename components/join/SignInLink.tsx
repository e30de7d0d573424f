import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSession } from '@/hooks/useSession';

/** Lets an account holder on a new device sign in, so that they do not join as a second guest. */
export function SignInLink() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { user } = useSession();
  if (user) return null;

  return (
    <Button
      label={t('join.signIn')}
      variant="ghost"
      isSmall
      onPress={() => navigation.navigate('Account', { mode: 'signIn' })}
    />
  );
}
