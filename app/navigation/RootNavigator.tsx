import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { JoinScreen } from '@/app/stack/JoinScreen';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { useTheme } from '@/hooks/useTheme';
import { getAppConfig } from '@/lib/firebase/client';
import type { RootStackParams, RouteProps } from '@/types/routes';
import { deferredAppStore, type DeferredRouteName } from './deferredApp';
import { createLinking, ROUTE_PATHS } from './linking';

const Stack = createNativeStackNavigator<RootStackParams>();

const DEFERRED_ROUTE_NAMES = Object.keys(ROUTE_PATHS).filter(
  (name): name is DeferredRouteName => name !== 'Join',
);

function renderScreenLayout({ children }: { children: ReactElement }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

function createDeferredScreen<Name extends DeferredRouteName>(name: Name) {
  function DeferredScreen(props: RouteProps<Name>) {
    const { app } = useStore(deferredAppStore);
    return app ? (
      createElement<RouteProps<Name>>(app.screens[name], props)
    ) : (
      <LoadingScreen />
    );
  }
  return <Stack.Screen key={name} name={name} component={DeferredScreen} />;
}

const DEFERRED_SCREENS = DEFERRED_ROUTE_NAMES.map(createDeferredScreen);

export function RootNavigator() {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const [linking] = useState(() => createLinking(getAppConfig().linkOrigin));
  const { app } = useStore(deferredAppStore);

  return (
    <NavigationContainer
      linking={linking}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        initialRouteName="Start"
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        {DEFERRED_SCREENS}
        <Stack.Screen name="Join" component={JoinScreen} />
      </Stack.Navigator>
      {app && <app.BackgroundTasks />}
    </NavigationContainer>
  );
}
