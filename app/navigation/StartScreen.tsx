import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { MainTabs } from '@/app/tabs/MainTabs';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { useSession } from '@/hooks/useSession';

export function StartScreen() {
  const { isLoading, user } = useSession();
  const isFocused = useIsFocused();
  // A link opens its screen above this one. Only a phone's back swipe shows it before it has the focus.
  const [isNeeded, setIsNeeded] = useState(Platform.OS !== 'web');
  if (isFocused && !isNeeded) setIsNeeded(true);

  if (!isNeeded) return null;
  if (isLoading) return <LoadingScreen />;
  return user ? <MainTabs key={user.id} /> : <WelcomeScreen />;
}
