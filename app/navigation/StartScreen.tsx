import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { MainTabs } from '@/app/tabs/MainTabs';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { useSession } from '@/hooks/useSession';

export function StartScreen() {
  const { isLoading, user } = useSession();
  if (isLoading) return <LoadingScreen />;
  return user ? <MainTabs key={user.id} /> : <WelcomeScreen />;
}
