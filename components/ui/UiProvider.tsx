import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, Platform, useColorScheme } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { resolveConfirmation, useConfirmStore } from '@/components/ui/confirm';
import { Dialog } from '@/components/ui/Dialog';
import { FONT_SOURCES } from '@/components/ui/fontSources';
import { useReducedMotionSubscription } from '@/components/ui/motion';
import { ToastHost } from '@/components/ui/ToastHost';
import { FontsLoadedContext } from '@/components/ui/useFontStyle';
import { darkTheme, lightTheme } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

type UiProviderProps = { children: ReactNode };

// Without metrics the provider's first commit is empty, which would blank the server-rendered page.
const INITIAL_METRICS =
  Platform.OS === 'web'
    ? {
        frame: { x: 0, y: 0, ...Dimensions.get('window') },
        insets: { top: 0, right: 0, bottom: 0, left: 0 },
      }
    : initialWindowMetrics;

// On phones the splash screen covers the change from the system font to Inter.
void SplashScreen.preventAutoHideAsync();

export function UiProvider({ children }: UiProviderProps) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const { colors } = theme;
  const { i18n } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts({
    ...Feather.font,
    ...FONT_SOURCES,
  });
  const confirmRequest = useConfirmStore((state) => state.request);
  useReducedMotionSubscription();

  useEffect(() => {
    if (areFontsLoaded || fontError) SplashScreen.hide();
  }, [areFontsLoaded, fontError]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = i18n.language;
  }, [i18n.language]);

  return (
    <SafeAreaProvider
      initialMetrics={INITIAL_METRICS}
      style={{ backgroundColor: colors.background }}
    >
      <ThemeContext value={theme}>
        <FontsLoadedContext value={areFontsLoaded}>
          <StatusBar style="auto" />
          {children}
          <ToastHost />
          {confirmRequest && (
            <Dialog
              {...confirmRequest.options}
              onResolve={resolveConfirmation}
            />
          )}
        </FontsLoadedContext>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
