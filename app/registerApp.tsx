import { registerRootComponent } from 'expo';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { GestureRoot } from '@/components/ui/GestureRoot';
import { UiProvider } from '@/components/ui/UiProvider';
import { startSession } from '@/lib/session';
import {
  loadDeferredApp,
  type DeferredAppLoader,
} from './navigation/deferredApp';
import { RootNavigator } from './navigation/RootNavigator';

function App() {
  return (
    <GestureRoot>
      <UiProvider>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </UiProvider>
    </GestureRoot>
  );
}

/** Starts the app. Both entry points call it, after `initializeClient`. */
export function registerApp(importApp: DeferredAppLoader): void {
  registerRootComponent(App);
  // After Expo has installed its chunk loader, and before the first render, which the download overlaps.
  void loadDeferredApp(importApp);
  startSession();
}
