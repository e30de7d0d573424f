export type Tone =
  | 'primary'
  | 'neutral'
  | 'success'
  | 'warning'
  | 'danger'
  | 'info'
  | 'coral'
  | 'teal'
  | 'yellow';

/** `foreground` is for text and icons, `background` for tints, `solid` for bars. */
type ToneColors = { foreground: string; background: string; solid: string };

const lightColors = {
  background: '#ffffff',
  surface: '#ffffff',
  surfaceMuted: '#efedfa',
  surfaceRaised: '#faf9ff',
  border: '#e2def4',
  controlBorder: '#857f9e',
  text: '#1a1430',
  textSecondary: '#5b5573',
  primary: '#6e56cf',
  onPrimary: '#ffffff',
  danger: '#b81f3a',
  onDanger: '#ffffff',
  track: '#dfdaf3',
  switchThumb: '#ffffff',
  backdrop: 'rgba(20, 10, 48, 0.5)',
  tabBar: 'rgba(255, 255, 255, 0.86)',
};

export type Theme = {
  isDark: boolean;
  colors: typeof lightColors;
  gradient: readonly [string, string, string];
  tones: Record<Tone, ToneColors>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  gradient: ['#ffffff', '#f0f0ff', '#e9e6ff'],
  tones: {
    primary: { foreground: '#5940bd', background: '#e9e3ff', solid: '#6e56cf' },
    neutral: { foreground: '#544e6b', background: '#ebe9f3', solid: '#857f9e' },
    success: { foreground: '#116b3e', background: '#dcf5e6', solid: '#178a50' },
    warning: { foreground: '#854a00', background: '#ffedcc', solid: '#c27400' },
    danger: { foreground: '#b81f3a', background: '#ffe4e8', solid: '#d92d4c' },
    info: { foreground: '#1d56b3', background: '#e0ecff', solid: '#3273dc' },
    coral: { foreground: '#ad3524', background: '#ffe6e0', solid: '#e85a45' },
    teal: { foreground: '#096a65', background: '#d6f5f1', solid: '#12968e' },
    yellow: { foreground: '#735700', background: '#fff3c4', solid: '#ad8500' },
  },
  shadows: {
    card: '0 2px 10px rgba(62, 29, 115, 0.06)',
    floating: '0 8px 24px rgba(62, 29, 115, 0.2)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0b0b0f',
    surface: '#211736',
    surfaceMuted: '#2f234a',
    surfaceRaised: '#19102b',
    border: '#3b2e5a',
    controlBorder: '#8f83b0',
    text: '#f7f4ff',
    textSecondary: '#bfb6d9',
    primary: '#b18aff',
    onPrimary: '#1b0033',
    danger: '#ff9aa9',
    onDanger: '#3a000d',
    track: '#43356a',
    switchThumb: '#ffffff',
    backdrop: 'rgba(0, 0, 0, 0.66)',
    tabBar: 'rgba(27, 17, 48, 0.88)',
  },
  gradient: ['#0b0b0f', '#1b0033', '#3e1d73'],
  tones: {
    primary: { foreground: '#c7abff', background: '#392663', solid: '#b18aff' },
    neutral: { foreground: '#cbc4e0', background: '#362c4f', solid: '#8f83b0' },
    success: { foreground: '#78e2a8', background: '#173c31', solid: '#46cc85' },
    warning: { foreground: '#ffc670', background: '#46301c', solid: '#f5a938' },
    danger: { foreground: '#ff9aa9', background: '#4d1b33', solid: '#ff6b82' },
    info: { foreground: '#9ec3ff', background: '#202f5c', solid: '#6ea4ff' },
    coral: { foreground: '#ffa899', background: '#4b2433', solid: '#ff8572' },
    teal: { foreground: '#72e3d9', background: '#153b45', solid: '#3ccfc2' },
    yellow: { foreground: '#ffe07a', background: '#403623', solid: '#ffd24d' },
  },
  shadows: {
    card: '0 2px 10px rgba(0, 0, 0, 0.2)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
};

/** Colors that are the same in both modes: covers, illustrations, QR codes. */
export const fixedColors = {
  white: '#ffffff',
  ink: '#1a1430',
  violet: '#6e56cf',
  deepViolet: '#3e1d73',
  lilac: '#b18aff',
  lavender: '#e9e3ff',
  coral: '#ff7a66',
  teal: '#35c9bd',
  yellow: '#ffd24d',
  coverChip: 'rgba(16, 6, 40, 0.45)',
  coverMedallion: '#fffaf2',
  coverOutline: 'rgba(255, 255, 255, 0.32)',
};

/** Backgrounds for white initials. */
export const avatarColors = [
  '#6e56cf',
  '#c2402e',
  '#0b7a74',
  '#946200',
  '#2563c4',
  '#b8327d',
  '#2f7a34',
  '#5d5a85',
] as const;

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = { sm: 8, md: 12, card: 16, hero: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  screenPadding: 20,
  hero: 190,
  tabBar: 72,
  column: 560,
  wideColumn: 1040,
} as const;

export const DISABLED_OPACITY = 0.5;
