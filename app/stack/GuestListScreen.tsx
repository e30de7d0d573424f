import { AppScreen } from '@/components/shell/AppScreen';

export function GuestListScreen() {
  return <AppScreen title="GuestList" />;
}
