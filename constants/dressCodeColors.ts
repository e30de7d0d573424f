/** In picker order: neutrals, then around the color wheel. */
export const SWATCH_KEYS = [
  'white',
  'ivory',
  'champagne',
  'beige',
  'brown',
  'silver',
  'gray',
  'black',
  'yellow',
  'gold',
  'orange',
  'terracotta',
  'coral',
  'red',
  'burgundy',
  'blush',
  'fuchsia',
  'lavender',
  'purple',
  'skyBlue',
  'blue',
  'navy',
  'turquoise',
  'mint',
  'sage',
  'green',
  'emerald',
  'olive',
] as const;

export type SwatchKey = (typeof SWATCH_KEYS)[number];

/** Fabric colors. They are content, so they are the same in light and dark mode. */
export const SWATCH_COLORS: Record<SwatchKey, string> = {
  white: '#ffffff',
  ivory: '#faf3df',
  champagne: '#ecd7b2',
  beige: '#d2b78f',
  brown: '#7b4e32',
  silver: '#c8ccd5',
  gray: '#7d828e',
  black: '#1d1c24',
  yellow: '#f9d23c',
  gold: '#d2a437',
  orange: '#f58a27',
  terracotta: '#c2603f',
  coral: '#f87c6c',
  red: '#d62b36',
  burgundy: '#7d1d38',
  blush: '#f4c0c6',
  fuchsia: '#dd2f8c',
  lavender: '#bba6ec',
  purple: '#6f42b8',
  skyBlue: '#a3cdf1',
  blue: '#3468c9',
  navy: '#21335f',
  turquoise: '#27b7b7',
  mint: '#aee6cf',
  sage: '#9db395',
  green: '#3c9e48',
  emerald: '#0e7356',
  olive: '#72763a',
};

export const PALETTES = {
  pastels: ['blush', 'lavender', 'skyBlue', 'mint'],
  earth: ['beige', 'brown', 'terracotta', 'olive'],
  jewels: ['burgundy', 'purple', 'navy', 'emerald'],
  seaside: ['beige', 'skyBlue', 'navy', 'turquoise'],
  garden: ['coral', 'blush', 'sage', 'emerald'],
  blackAndGold: ['black', 'gold'],
  teams: ['yellow', 'red', 'blue', 'green'],
  bridal: ['white', 'ivory', 'champagne'],
  darks: ['gray', 'black', 'navy'],
} satisfies Record<string, SwatchKey[]>;

type PaletteKey = keyof typeof PALETTES;

export const COLOR_RULE_KINDS = ['wear', 'avoid'] as const;

export type ColorRuleKind = (typeof COLOR_RULE_KINDS)[number];

export const PALETTES_BY_RULE: Record<ColorRuleKind, readonly PaletteKey[]> = {
  wear: [
    'pastels',
    'earth',
    'jewels',
    'seaside',
    'garden',
    'blackAndGold',
    'teams',
  ],
  avoid: ['bridal', 'darks'],
};

/** Default garment colors in the drawings: the swatches plus tailoring cloths. */
export const FABRIC_COLORS = {
  ...SWATCH_COLORS,
  denim: '#4670a8',
  fadedDenim: '#92b4da',
  charcoal: '#393b47',
  satin: '#41404f',
};

export const DRAWING_COLORS = {
  ink: '#1a1430',
  highlight: '#ffffff',
  form: '#a396c8',
  stand: '#5d4f8c',
};

/** The arch stays mid-light in both modes, so black and white cloth both show on it. */
export const ARCH_COLORS = { light: '#e2dbf8', dark: '#d2caec' };
