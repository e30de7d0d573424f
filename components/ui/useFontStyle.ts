import { createContext, useContext } from 'react';
import { FONT_FALLBACKS } from '@/components/ui/fontSources';
import {
  fontFamilies,
  systemFontWeights,
  type FontWeight,
} from '@/constants/typography';

export const FontsLoadedContext = createContext(false);

/** Returns Inter once it has loaded, and the system font at the same weight until then. */
export function useFontStyle(weight: FontWeight) {
  return useContext(FontsLoadedContext)
    ? { fontFamily: [fontFamilies[weight], ...FONT_FALLBACKS].join(', ') }
    : { fontWeight: systemFontWeights[weight] };
}
