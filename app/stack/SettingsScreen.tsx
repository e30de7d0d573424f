import { AppScreen } from '@/components/shell/AppScreen';

export function SettingsScreen() {
  return <AppScreen title="Settings" />;
}
