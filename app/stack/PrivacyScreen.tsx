import { AppScreen } from '@/components/shell/AppScreen';

export function PrivacyScreen() {
  return <AppScreen title="Privacy" />;
}
