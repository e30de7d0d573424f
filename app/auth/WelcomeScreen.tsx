import { AppScreen } from '@/components/shell/AppScreen';

export function WelcomeScreen() {
  return <AppScreen title="Welcome" />;
}
