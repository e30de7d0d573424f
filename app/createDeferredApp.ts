import { useNotifications } from '@/components/notices/useNotifications';
import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { setAppServices, type AppServices } from '@/lib/appServices';
import type { DeferredApp } from './navigation/deferredApp';
import { deferredScreens } from './navigation/deferredScreens';

function BackgroundTasks() {
  useBackgroundSync();
  useNotifications();
  return null;
}

export function createDeferredApp(services: AppServices): DeferredApp {
  setAppServices(services);
  return { screens: deferredScreens, BackgroundTasks };
}
