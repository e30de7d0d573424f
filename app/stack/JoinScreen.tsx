import { AppScreen } from '@/components/shell/AppScreen';

export function JoinScreen() {
  return <AppScreen title="Join" />;
}
