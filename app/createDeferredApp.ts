import type { DeferredApp } from '@/app/navigation/deferredApp';
import { deferredScreens } from '@/app/navigation/deferredScreens';
import { useNotifications } from '@/components/notices/useNotifications';
import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { setAppServices, type AppServices } from '@/lib/appServices';

function BackgroundTasks() {
  useBackgroundSync();
  useNotifications();
  return null;
}

export function createDeferredApp(services: AppServices): DeferredApp {
  setAppServices(services);
  return { screens: deferredScreens, BackgroundTasks };
}
