import type { CoverMotif } from '@/constants/coverMotifs';
import type { TemplateKey } from '@/constants/templateKeys';

/** The garland repeats horizontally in tiles of this size. Text must start below it. */
export const GARLAND_TILE = { width: 140, height: 72 } as const;

export const COVER_PATTERN = {
  color: '#ffffff',
  opacity: 0.09,
  spacing: 56,
  strokeWidth: 1.5,
} as const;

export type GarlandLayer = {
  motif: CoverMotif;
  color: string;
  /** Space-separated "x,y" positions within one tile. */
  points: string;
  /** When absent, the motif is filled. */
  strokeWidth?: number;
  dashArray?: string;
  opacity?: number;
};

type Cover = {
  /** From top left to bottom right. White text keeps 4.5:1 on every stop. */
  gradient: readonly [string, string, string];
  pattern: CoverMotif;
  garland: readonly GarlandLayer[];
};

const GOLD = '#ffd56b';
const CREAM = '#fff3dc';
const CORAL = '#ff9580';
const PINK = '#ffb8d6';
const MINT = '#6fe3d2';
const LIME = '#b5e68a';
const LILAC = '#c7a8ff';
const SKY = '#cfe8ff';
const RUST = '#8f2418';

const BULB_POINTS = '14,19 42,33 70,37 98,33 126,19';

export const COVERS: Record<TemplateKey, Cover> = {
  dinner: {
    gradient: ['#3a0b2a', '#741638', '#a32a3f'],
    pattern: 'plate',
    garland: [
      { motif: 'string', color: CORAL, points: '0,4', strokeWidth: 1 },
      { motif: 'halo', color: GOLD, points: BULB_POINTS, opacity: 0.2 },
      { motif: 'bulb', color: GOLD, points: BULB_POINTS },
      { motif: 'dot', color: CREAM, points: BULB_POINTS },
    ],
  },
  companyLunch: {
    gradient: ['#07372f', '#0c5a45', '#2c6b2c'],
    pattern: 'leafRight',
    garland: [
      { motif: 'longCord', color: LIME, points: '35,0', strokeWidth: 1.5 },
      { motif: 'leafLeft', color: LIME, points: '35,2 35,22 35,43' },
      { motif: 'leafRight', color: LIME, points: '35,12 35,32' },
      { motif: 'shortCord', color: MINT, points: '105,0', strokeWidth: 1.5 },
      { motif: 'leafLeft', color: MINT, points: '105,11' },
      { motif: 'leafRight', color: MINT, points: '105,1 105,21' },
      { motif: 'bulb', color: GOLD, points: '98,33' },
      { motif: 'dot', color: CREAM, points: '70,18 3,28' },
    ],
  },
  companyDinner: {
    gradient: ['#0b1030', '#1f2466', '#45339c'],
    pattern: 'bubbles',
    garland: [
      {
        motif: 'shortString',
        color: GOLD,
        points: '0,0 70,0 0,-8 70,-8',
        strokeWidth: 1,
      },
      { motif: 'longCord', color: GOLD, points: '70,0', strokeWidth: 1 },
      { motif: 'shortCord', color: GOLD, points: '0,0', strokeWidth: 1 },
      { motif: 'gem', color: GOLD, points: '70,42 0,20' },
      { motif: 'sparkle', color: CREAM, points: '35,38 105,38' },
    ],
  },
  birthday: {
    gradient: ['#4a1a9c', '#8a1f94', '#b81e62'],
    pattern: 'balloon',
    garland: [
      { motif: 'flagLeft', color: MINT, points: '38,25' },
      { motif: 'flag', color: GOLD, points: '70,31' },
      { motif: 'flagRight', color: CORAL, points: '102,25' },
      { motif: 'string', color: CREAM, points: '0,4', strokeWidth: 2 },
      { motif: 'bulb', color: PINK, points: '0,6' },
      { motif: 'sparkle', color: CREAM, points: '0,42' },
      { motif: 'dot', color: PINK, points: '50,60 92,62' },
    ],
  },
  farewell: {
    gradient: ['#14236e', '#14499e', '#09648f'],
    pattern: 'paperPlane',
    garland: [
      {
        motif: 'flightPath',
        color: SKY,
        points: '0,50',
        strokeWidth: 1.5,
        dashArray: '2 6',
      },
      { motif: 'cloud', color: SKY, points: '72,54', opacity: 0.4 },
      { motif: 'cloud', color: SKY, points: '4,24' },
      { motif: 'paperPlane', color: GOLD, points: '58,24' },
    ],
  },
  costumeParty: {
    gradient: ['#1c0738', '#4a1080', '#84209e'],
    pattern: 'star',
    garland: [
      { motif: 'diamond', color: GOLD, points: '0,10' },
      { motif: 'diamond', color: LILAC, points: '35,10' },
      { motif: 'diamond', color: MINT, points: '70,10' },
      { motif: 'diamond', color: CORAL, points: '105,10' },
      { motif: 'dot', color: CREAM, points: '0,40 35,40 70,40 105,40' },
      { motif: 'sparkle', color: GOLD, points: '17,52 87,52' },
    ],
  },
  retirement: {
    gradient: ['#06394f', '#06586a', '#076b66'],
    pattern: 'wave',
    garland: [
      { motif: 'scallop', color: CORAL, points: '0,0 70,0' },
      { motif: 'scallop', color: CREAM, points: '35,0 105,0' },
      { motif: 'dot', color: GOLD, points: '0,46 35,46 70,46 105,46' },
    ],
  },
  wedding: {
    gradient: ['#4b2145', '#77345a', '#93455c'],
    pattern: 'heart',
    garland: [
      {
        motif: 'string',
        color: CREAM,
        points: '0,24',
        strokeWidth: 4,
        dashArray: '0.1 7',
      },
      {
        motif: 'shortString',
        color: GOLD,
        points: '0,14 70,14',
        strokeWidth: 1,
      },
      { motif: 'leafLeft', color: LIME, points: '-4,18', opacity: 0.8 },
      { motif: 'leafRight', color: LIME, points: '4,18', opacity: 0.8 },
      { motif: 'flower', color: CREAM, points: '0,18' },
      { motif: 'flower', color: PINK, points: '70,16' },
      { motif: 'dot', color: GOLD, points: '0,18 70,16' },
    ],
  },
  friends: {
    gradient: ['#66122c', RUST, '#a83e08'],
    pattern: 'slice',
    garland: [
      { motif: 'string', color: CREAM, points: '0,0', strokeWidth: 1 },
      { motif: 'lantern', color: MINT, points: '26,17' },
      { motif: 'lantern', color: GOLD, points: '70,28' },
      { motif: 'lantern', color: PINK, points: '114,17' },
      {
        motif: 'lanternRibs',
        color: RUST,
        points: '26,17 70,28 114,17',
        strokeWidth: 1,
        opacity: 0.4,
      },
    ],
  },
  blank: {
    gradient: ['#2c1470', '#4c2fab', '#6547c4'],
    pattern: 'sparkle',
    garland: [
      { motif: 'streamer', color: GOLD, points: '24,0', strokeWidth: 3 },
      { motif: 'streamer', color: MINT, points: '96,-12', strokeWidth: 3 },
      { motif: 'confetti', color: CORAL, points: '56,18 120,48' },
      { motif: 'confetti', color: PINK, points: '130,14' },
      { motif: 'sparkle', color: CREAM, points: '70,48' },
      { motif: 'dot', color: MINT, points: '44,56 4,34' },
      { motif: 'dot', color: GOLD, points: '76,10 98,60' },
    ],
  },
};
