import { AppScreen } from '@/components/shell/AppScreen';

export function ClaimScreen() {
  return <AppScreen title="Claim" />;
}
