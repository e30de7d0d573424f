import { AppScreen } from '@/components/shell/AppScreen';

export function DressCodeScreen() {
  return <AppScreen title="DressCode" />;
}
