import { AppScreen } from '@/components/shell/AppScreen';

export function ScanScreen() {
  return <AppScreen title="Scan" />;
}
