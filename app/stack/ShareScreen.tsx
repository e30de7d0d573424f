import { AppScreen } from '@/components/shell/AppScreen';

export function ShareScreen() {
  return <AppScreen title="Share" />;
}
