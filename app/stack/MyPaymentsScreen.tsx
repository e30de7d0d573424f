import { AppScreen } from '@/components/shell/AppScreen';

export function MyPaymentsScreen() {
  return <AppScreen title="MyPayments" />;
}
