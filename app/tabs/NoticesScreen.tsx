import { AppScreen } from '@/components/shell/AppScreen';

export function NoticesScreen() {
  return <AppScreen title="Notices" />;
}
