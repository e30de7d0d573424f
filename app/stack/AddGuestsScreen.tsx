import { AppScreen } from '@/components/shell/AppScreen';

export function AddGuestsScreen() {
  return <AppScreen title="AddGuests" />;
}
