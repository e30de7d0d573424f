import { AppScreen } from '@/components/shell/AppScreen';

export function ProfileScreen() {
  return <AppScreen title="Profile" />;
}
