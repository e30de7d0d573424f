export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const systemFontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

type TextMetrics = {
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  weight: FontWeight;
};

export const textVariants = {
  display: {
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.8,
    weight: 'bold',
  },
  figure: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, weight: 'bold' },
  heading: {
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
    weight: 'bold',
  },
  cardTitle: {
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
    weight: 'semibold',
  },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 19, weight: 'medium' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  small: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
} as const satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof textVariants;

/** Mobile Safari zooms the page when a focused input is below 16. */
export const INPUT_FONT_SIZE = 16;
