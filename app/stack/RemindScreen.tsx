import { AppScreen } from '@/components/shell/AppScreen';

export function RemindScreen() {
  return <AppScreen title="Remind" />;
}
