import { AppScreen } from '@/components/shell/AppScreen';

export function EditEventScreen() {
  return <AppScreen title="EditEvent" />;
}
