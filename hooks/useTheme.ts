import { Appearance } from 'react-native';
import { create } from 'zustand';
import { darkTheme, lightTheme, type Theme } from '@/constants/theme';

function getSystemTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme;
}

// One subscription for the app: in a browser `useColorScheme` evaluates a media query on every render.
const useThemeStore = create(getSystemTheme);
Appearance.addChangeListener(() =>
  useThemeStore.setState(getSystemTheme(), true),
);

export function useTheme(): Theme {
  return useThemeStore();
}
