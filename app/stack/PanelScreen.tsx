import { AppScreen } from '@/components/shell/AppScreen';

export function PanelScreen() {
  return <AppScreen title="Panel" />;
}
