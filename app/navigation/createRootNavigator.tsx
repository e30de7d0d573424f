import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinScreen } from '@/app/stack/JoinScreen';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { useTheme } from '@/hooks/useTheme';
import { getAppConfig } from '@/lib/firebase/client';
import type { RootStackParams, RouteProps } from '@/types/routes';
import type { DeferredAppLoader, DeferredRouteName } from './deferredApp';
import { createLinking, ROUTE_PATHS } from './linking';

const Stack = createNativeStackNavigator<RootStackParams>();

const DEFERRED_ROUTE_NAMES = Object.keys(ROUTE_PATHS).filter(
  (name): name is DeferredRouteName => name !== 'Join',
);

function renderScreenLayout({ children }: { children: ReactElement }) {
  return (
    <ErrorBoundary>
      <Suspense fallback={<LoadingScreen />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

function createDeferredScreen<Name extends DeferredRouteName>(
  name: Name,
  loadDeferredApp: DeferredAppLoader,
) {
  const component = lazy<ComponentType<RouteProps<Name>>>(async () => ({
    default: (await loadDeferredApp()).screens[name],
  }));
  return <Stack.Screen key={name} name={name} component={component} />;
}

export function createRootNavigator(loadDeferredApp: DeferredAppLoader) {
  const linking = createLinking(getAppConfig().linkOrigin);
  const deferredScreens = DEFERRED_ROUTE_NAMES.map((name) =>
    createDeferredScreen(name, loadDeferredApp),
  );
  const BackgroundTasks = lazy(async () => ({
    default: (await loadDeferredApp()).BackgroundTasks,
  }));

  return function RootNavigator() {
    const { t } = useTranslation();
    const { colors, isDark } = useTheme();
    const baseTheme = isDark ? DarkTheme : DefaultTheme;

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
          {deferredScreens}
          <Stack.Screen name="Join" component={JoinScreen} />
        </Stack.Navigator>
        <Suspense>
          <BackgroundTasks />
        </Suspense>
      </NavigationContainer>
    );
  };
}
