import type { ComponentType } from 'react';
import { createStore } from 'zustand/vanilla';
import type { RootStackParams, RouteProps } from '@/types/routes';

export type DeferredRouteName = Exclude<keyof RootStackParams, 'Join'>;

export type DeferredScreens = {
  [Name in DeferredRouteName]: ComponentType<RouteProps<Name>>;
};

/**
 * Everything that Join does not need. On the web it is one chunk that loads
 * after the entry chunk; with several, the bundler would move their
 * shared modules into the first download.
 */
export type DeferredApp = {
  screens: DeferredScreens;
  BackgroundTasks: ComponentType;
};

export type DeferredAppLoader = () => Promise<DeferredApp>;

const RETRY_DELAY_MS = 3000;

export const deferredAppStore = createStore<{ app: DeferredApp | null }>(
  () => ({ app: null }),
);

/** Retries a failed download, so that a dropped connection leaves Join and its typed name on screen. */
export async function loadDeferredApp(
  importApp: DeferredAppLoader,
): Promise<void> {
  try {
    deferredAppStore.setState({ app: await importApp() });
  } catch (error) {
    console.warn('The deferred chunk failed to load', error);
    setTimeout(() => void loadDeferredApp(importApp), RETRY_DELAY_MS);
  }
}
