import { AppScreen } from '@/components/shell/AppScreen';

export function CreateEventScreen() {
  return <AppScreen title="CreateEvent" />;
}
