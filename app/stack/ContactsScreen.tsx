import { AppScreen } from '@/components/shell/AppScreen';

export function ContactsScreen() {
  return <AppScreen title="Contacts" />;
}
