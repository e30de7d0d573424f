import {
  SWATCH_COLORS,
  SWATCH_KEYS,
  type SwatchKey,
} from '@/constants/dressCodeColors';
import type { DressCodeDetails } from '@/schemas/dressCode';

/** RGB distance under which two colors read as the same, such as white and ivory. */
const SIMILAR_COLOR_DISTANCE = 55;
const MAX_DARK_BRIGHTNESS = 100;
const MIN_LIGHT_BRIGHTNESS = 150;
const DARK_SUBSTITUTES: SwatchKey[] = ['navy', 'black', 'brown', 'emerald'];
const MEDIUM_SUBSTITUTES: SwatchKey[] = ['turquoise', 'terracotta', 'olive'];
const LIGHT_SUBSTITUTES: SwatchKey[] = ['skyBlue', 'blush', 'mint'];

/** The part of a dress code that colors its drawings. */
export type OutfitColors = {
  wear: SwatchKey[];
  avoid: SwatchKey[];
  isAllWhite: boolean;
};

/** Chooses hex colors for garments. No method returns an avoided color. */
export type OutfitPalette = {
  /** For a main garment: the color to wear at `index` (cyclic), else `defaultColor`. */
  getTint: (index: number, defaultColor: string) => string;
  /** For cloth that must be dark: a dark color to wear, else `defaultColor`. */
  getDarkTint: (defaultColor: string) => string;
  /** For shirts, denim and shoes: `defaultColor`, unless it resembles an avoided color. */
  getBase: (defaultColor: string) => string;
};

function parseHexColor(color: string) {
  return {
    red: parseInt(color.slice(1, 3), 16),
    green: parseInt(color.slice(3, 5), 16),
    blue: parseInt(color.slice(5, 7), 16),
  };
}

/** Returns the Rec. 601 luma, from 0 to 255. */
function getBrightness(color: string): number {
  const { red, green, blue } = parseHexColor(color);
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

export function isDarkColor(color: string): boolean {
  return getBrightness(color) <= MAX_DARK_BRIGHTNESS;
}

export function isLightColor(color: string): boolean {
  return getBrightness(color) >= MIN_LIGHT_BRIGHTNESS;
}

function areSimilarColors(firstColor: string, secondColor: string): boolean {
  const first = parseHexColor(firstColor);
  const second = parseHexColor(secondColor);
  const distance = Math.hypot(
    first.red - second.red,
    first.green - second.green,
    first.blue - second.blue,
  );
  return distance < SIMILAR_COLOR_DISTANCE;
}

function listSubstitutes(color: string): SwatchKey[] {
  if (isDarkColor(color)) return DARK_SUBSTITUTES;
  return isLightColor(color) ? LIGHT_SUBSTITUTES : MEDIUM_SUBSTITUTES;
}

function replaceAvoidedColor(color: string, avoidedColors: string[]): string {
  const substitutes = [...listSubstitutes(color), ...SWATCH_KEYS].map(
    (swatch) => SWATCH_COLORS[swatch],
  );
  const allowedColors = [color, ...substitutes].filter(
    (candidate) => !avoidedColors.includes(candidate),
  );
  const distinctColor = allowedColors.find((candidate) =>
    avoidedColors.every((avoided) => !areSimilarColors(candidate, avoided)),
  );
  return distinctColor ?? allowedColors[0] ?? color;
}

export function getOutfitColors({
  theme,
  wear,
  avoid,
}: DressCodeDetails): OutfitColors {
  return {
    wear: wear.swatches,
    avoid: avoid.swatches,
    isAllWhite: theme?.kind === 'allWhite',
  };
}

export function createOutfitPalette({
  wear,
  avoid,
  isAllWhite,
}: OutfitColors): OutfitPalette {
  const avoidedColors = avoid.map((swatch) => SWATCH_COLORS[swatch]);
  const tints = (isAllWhite ? [] : wear)
    .map((swatch) => SWATCH_COLORS[swatch])
    .filter((color) => !avoidedColors.includes(color));

  function getBase(defaultColor: string): string {
    return replaceAvoidedColor(
      isAllWhite ? SWATCH_COLORS.white : defaultColor,
      avoidedColors,
    );
  }

  return {
    getBase,
    getTint: (index, defaultColor) =>
      tints[index % tints.length] ?? getBase(defaultColor),
    getDarkTint: (defaultColor) =>
      tints.find(isDarkColor) ?? getBase(defaultColor),
  };
}
