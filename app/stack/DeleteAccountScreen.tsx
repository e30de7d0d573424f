import { AppScreen } from '@/components/shell/AppScreen';

export function DeleteAccountScreen() {
  return <AppScreen title="DeleteAccount" />;
}
