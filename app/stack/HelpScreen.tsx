import { AppScreen } from '@/components/shell/AppScreen';

export function HelpScreen() {
  return <AppScreen title="Help" />;
}
