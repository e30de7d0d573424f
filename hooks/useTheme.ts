import { createContext, useContext } from 'react';
import { lightTheme, type Theme } from '@/constants/theme';

/** `UiProvider` sets it from the system's color scheme. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
