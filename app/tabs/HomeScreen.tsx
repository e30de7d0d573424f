import { AppScreen } from '@/components/shell/AppScreen';

export function HomeScreen() {
  return <AppScreen title="Home" />;
}
