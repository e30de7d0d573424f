import { AppScreen } from '@/components/shell/AppScreen';

export function AdministratorsScreen() {
  return <AppScreen title="Administrators" />;
}
