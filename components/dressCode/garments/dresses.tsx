import { Stand } from '@/components/dressCode/garments/DressForm';
import {
  Dots,
  Fabric,
  Seam,
  Shadow,
  Sheen,
  Trim,
  type ColorProps,
} from '@/components/dressCode/garments/primitives';

const BODICE_SIDE = 'C17.4,60 12,70 11,79 L0,79';

const NECKLINES = {
  strapless: 'M0,53 C3,46 12,45 16.5,50',
  straps: 'M0,52 Q6,50 10,44 L10.4,31 L12,31.6 L11.8,44 Q14,49 16.6,51',
  plunge: 'M0,60 L9.5,30.4 L15,33 C14.5,42 15,47 16.8,52',
  boat: 'M0,36 Q7,36 10,30.4 L19,35 C19.6,42 16.8,47 16.8,52',
  halter: 'M0,29.6 L5.8,26.6 C8,38 12,46 16.7,52',
};

export function Bodice({
  color,
  neckline,
}: ColorProps & { neckline: keyof typeof NECKLINES }) {
  return (
    <>
      <Fabric color={color} half={`${NECKLINES[neckline]} ${BODICE_SIDE}`} />
      <Seam color={color} pair="M9,57 Q7,68 5.6,78" />
    </>
  );
}

export function CapSleeves({ color }: ColorProps) {
  return (
    <Fabric
      color={color}
      pair="M16,33.4 C22,34 24.6,44 26,55 L18,58 L15,48 Z"
    />
  );
}

const SKIRTS = {
  flared: {
    outline:
      'M0,78 L11,78 C21,88 29,114 35,140 Q30,146 23,144 Q17,149 10,146.5 Q5,149 0,148',
    folds:
      'M8,82 Q19,110 23,144 Q20,146.6 17.4,147 Q16,112 8,82 Z M3,84 Q8,116 10,146.5 L5.4,148 Z',
    sheen: 'M-9,84 Q-23,110 -30,143.4 L-26,144.4 Q-20,110 -9,84 Z',
  },
  midi: {
    outline: 'M0,78 L11,78 C20,92 24,135 29,171 Q24,175 18,174 Q9,177.6 0,176',
    folds:
      'M8,84 Q16,124 18,174 L13.6,175.4 Q14,126 8,84 Z M2.4,88 L7,176.4 L3.4,176.4 Z',
    sheen: 'M-10,86 Q-20,126 -25,173 L-22,174 Q-18,126 -10,86 Z',
  },
  pencil: {
    outline: 'M0,78 L11,78 C15,88 19,96 18.5,110 L14.4,162 L0,163',
    folds: 'M6,80 Q10,98 9.4,116 L8,162.4 L7,162.5 Q9,104 6,80 Z',
    sheen: 'M-11,88 Q-17,104 -13,146 Q-13,108 -11,88 Z',
  },
  maxi: {
    outline: 'M0,78 L11,78 C21,96 26,150 33,196 Q26,201 19,199 Q9,203 0,201',
    folds:
      'M8,84 Q17,140 19,199 L14,200.6 Q14,140 8,84 Z M2.4,90 L7.4,201.6 L3.4,201.6 Z',
    sheen: 'M-10,88 Q-22,140 -28,198.6 L-24,199.6 Q-19,140 -10,88 Z',
  },
  gown: {
    outline:
      'M0,78 L11,78 C16,90 19,98 18.5,114 C17,152 21,186 37,213 Q28,218 19,216 Q9,219.4 0,217.6',
    folds:
      'M11,128 C11,164 16,194 25,216.4 L19,216 C12,190 10,160 11,128 Z M3,146 L9,218 L3.6,218 Z',
    sheen: 'M-9,84 C-17,108 -11,160 -30,215 L-26,216 C-9,164 -12,112 -9,84 Z',
  },
  ball: {
    outline:
      'M0,83 L11,77 C35,86 44,156 48,211 Q40,218 29,215.6 Q15,220.6 0,218',
    folds:
      'M10,82 C27,110 34,166 36,216 L29,215.6 C29,166 24,116 10,82 Z M4,86 C13,124 17,172 17,218 L9,218.8 C11,172 10,126 4,86 Z',
    sheen:
      'M-12,83 C-32,104 -40,166 -43,213.6 L-39,215.4 C-37,166 -29,108 -12,83 Z M-7,88 C-19,124 -24,172 -25,216.6 L-21,217.6 C-21,172 -17,126 -7,88 Z',
  },
};

/** Includes the stand, which shows below every hem that clears the floor. */
export function Skirt({
  color,
  cut,
}: ColorProps & { cut: keyof typeof SKIRTS }) {
  const { outline, folds, sheen } = SKIRTS[cut];
  return (
    <>
      <Stand />
      <Fabric color={color} half={outline} />
      <Shadow pair={folds} />
      <Sheen path={sheen} />
    </>
  );
}

export function Waistband({ color }: ColorProps) {
  return <Trim color={color} half="M0,76 L11.6,75.4 L12,80 L0,80.6" />;
}

export function WaistBow({ color }: ColorProps) {
  return (
    <>
      <Waistband color={color} />
      <Trim
        color={color}
        path="M6,78 L3,98 L7,95.6 Z M6,78 L12,95 L14.6,91 Z"
      />
      <Trim
        color={color}
        path="M6,78 C0,69 -4,75 -2,81 Q1,83 6,78 C13,69 17,74 15.4,80 Q12,83 6,78 Z"
      />
      <Trim color={color} path="M4.4,76.2 L7.8,76 L7.8,80 L4.4,80.2 Z" />
    </>
  );
}

export function Necklace({ color }: ColorProps) {
  return (
    <Dots
      color={color}
      size={1.9}
      points="-6.4,29.6 -5.8,32 -4.6,34.2 -2.6,36 0,36.8 2.6,36 4.6,34.2 5.8,32 6.4,29.6 0,39.2"
    />
  );
}
