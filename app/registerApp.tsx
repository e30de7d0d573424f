import { registerRootComponent } from 'expo';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { GestureRoot } from '@/components/ui/GestureRoot';
import { UiProvider } from '@/components/ui/UiProvider';
import { startSession } from '@/lib/session';
import { createRootNavigator } from './navigation/createRootNavigator';
import type { DeferredAppLoader } from './navigation/deferredApp';

/** Starts the app. Both entry points call it, after `initializeClient`. */
export function registerApp(loadDeferredApp: DeferredAppLoader): void {
  const RootNavigator = createRootNavigator(loadDeferredApp);
  startSession();
  registerRootComponent(() => (
    <GestureRoot>
      <UiProvider>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </UiProvider>
    </GestureRoot>
  ));
}
