/** Ordered from least to most formal. */
export const FORMALITY_LEVELS = [
  'casual',
  'smartCasual',
  'cocktail',
  'loungeSuit',
  'blackTieOptional',
  'blackTie',
  'morningDress',
  'whiteTie',
] as const;

export type FormalityLevel = (typeof FORMALITY_LEVELS)[number];

export const THEME_KINDS = [
  'allWhite',
  'costume',
  'decade',
  'festiveJumpers',
  'custom',
] as const;

export type ThemeKind = (typeof THEME_KINDS)[number];

export const DECADES = [
  '1920s',
  '1950s',
  '1960s',
  '1970s',
  '1980s',
  '1990s',
  '2000s',
] as const;

export type Decade = (typeof DECADES)[number];

export const VENUE_HINTS = [
  'grass',
  'sand',
  'cobbles',
  'coldEvening',
  'pool',
  'coveredShoulders',
  'shoesOff',
] as const;

export type VenueHint = (typeof VENUE_HINTS)[number];

export const GARMENT_CATEGORIES = [
  'suit',
  'dress',
  'separates',
  'shoes',
] as const;

export type GarmentCategory = (typeof GARMENT_CATEGORIES)[number];
