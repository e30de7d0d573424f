import { memo } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { memoizeStyle } from '@/components/ui/memoizeStyle';
import { useFontStyle } from '@/components/ui/useFontStyle';
import { fixedColors, type Theme, type Tone } from '@/constants/theme';
import {
  textVariants,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export type TextTone =
  Tone | 'default' | 'secondary' | 'onPrimary' | 'onDanger' | 'onCover';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Overrides the variant's heading level; `null` removes the heading role. */
  headingLevel?: 1 | 2 | 3 | null;
};

/** Large variants scale less than body text, so their words still fit a line. */
const MAX_FONT_SIZE = 40;

const HEADING_LEVELS: Partial<Record<TextVariant, 1 | 2>> = {
  display: 1,
  title: 1,
  heading: 2,
};

export function getTextColor({ colors, tones }: Theme, tone: TextTone): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onPrimary':
    case 'onDanger':
      return colors[tone];
    case 'onCover':
      return fixedColors.white;
    default:
      return tones[tone].foreground;
  }
}

const getTextStyle = memoizeStyle(
  (variant: TextVariant, color: string, textAlign: TextProps['align']) => {
    const { weight, ...metrics } = textVariants[variant];
    return { ...metrics, color, textAlign };
  },
);

export const Text = memo(function Text({
  variant = 'body',
  tone = 'default',
  weight,
  align,
  headingLevel = HEADING_LEVELS[variant],
  style,
  ...textProps
}: TextProps) {
  const color = getTextColor(useTheme(), tone);
  const { weight: variantWeight, fontSize } = textVariants[variant];
  const fontStyle = useFontStyle(weight ?? variantWeight);

  return (
    <NativeText
      role={headingLevel ? 'heading' : undefined}
      aria-level={headingLevel ?? undefined}
      maxFontSizeMultiplier={MAX_FONT_SIZE / fontSize}
      style={[getTextStyle(variant, color, align), fontStyle, style]}
      {...textProps}
    />
  );
});
