import { AppScreen } from '@/components/shell/AppScreen';

export function AccountScreen() {
  return <AppScreen title="Account" />;
}
