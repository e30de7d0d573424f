import { AppScreen } from '@/components/shell/AppScreen';

export function CateringSheetScreen() {
  return <AppScreen title="CateringSheet" />;
}
