import { AppScreen } from '@/components/shell/AppScreen';

export function PartyScreen() {
  return <AppScreen title="Party" />;
}
