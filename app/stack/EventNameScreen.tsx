import { AppScreen } from '@/components/shell/AppScreen';

export function EventNameScreen() {
  return <AppScreen title="EventName" />;
}
