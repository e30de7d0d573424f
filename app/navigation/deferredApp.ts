import type { ComponentType } from 'react';
import type { RootStackParams, RouteProps } from '@/types/routes';

export type DeferredRouteName = Exclude<keyof RootStackParams, 'Join'>;

export type DeferredScreens = {
  [Name in DeferredRouteName]: ComponentType<RouteProps<Name>>;
};

/**
 * Everything that Join does not need. On the web it is one chunk that loads
 * after the invitation is usable; with several, the bundler would move their
 * shared modules into the first download.
 */
export type DeferredApp = {
  screens: DeferredScreens;
  BackgroundTasks: ComponentType;
};

export type DeferredAppLoader = () => Promise<DeferredApp>;
