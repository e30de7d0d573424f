import { createContext, useContext } from 'react';
import { FONT_FALLBACKS } from '@/components/ui/fontSources';
import { memoizeStyle } from '@/components/ui/memoizeStyle';
import {
  fontFamilies,
  systemFontWeights,
  type FontWeight,
} from '@/constants/typography';

export const FontsLoadedContext = createContext(false);

const getInterStyle = memoizeStyle((weight: FontWeight) => ({
  fontFamily: [fontFamilies[weight], ...FONT_FALLBACKS].join(', '),
}));
const getSystemFontStyle = memoizeStyle((weight: FontWeight) => ({
  fontWeight: systemFontWeights[weight],
}));

/** Returns Inter once it has loaded, and the system font at the same weight until then. */
export function useFontStyle(weight: FontWeight) {
  return useContext(FontsLoadedContext)
    ? getInterStyle(weight)
    : getSystemFontStyle(weight);
}
