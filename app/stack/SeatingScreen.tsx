import { AppScreen } from '@/components/shell/AppScreen';

export function SeatingScreen() {
  return <AppScreen title="Seating" />;
}
