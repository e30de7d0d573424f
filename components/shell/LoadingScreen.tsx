import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';

export function LoadingScreen() {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
