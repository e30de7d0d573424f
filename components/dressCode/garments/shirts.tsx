import {
  Dots,
  Fabric,
  Seam,
  Stroke,
  Trim,
  type ColorProps,
} from '@/components/dressCode/garments/primitives';
import { DRAWING_COLORS } from '@/constants/dressCodeColors';

const COLLARS = {
  closed: 'M0,31.5 L5.8,24 L8.5,28.5 L5.5,38 Z',
  wing: 'M0,30 L0.6,24.5 L5.6,22.5 L6.6,28 L4,31 Z',
  open: 'M5.4,24 L9,29 L8.5,39.5 L3.4,35 Z',
  dagger: 'M5.4,24 L10,29 L19,47 L3.4,37 Z',
};

type CollarProps = ColorProps & { collar: keyof typeof COLLARS };

export function Collar({ color, collar }: CollarProps) {
  const isOpen = collar === 'open' || collar === 'dagger';
  return (
    <>
      {isOpen && (
        <Trim
          color={DRAWING_COLORS.form}
          path="M5.2,24 L4,35 L0,45 L-4,35 L-5.2,24"
        />
      )}
      <Trim color={color} pair={COLLARS[collar]} />
    </>
  );
}

/** A shirt without sleeves, to go under a jacket or over `Sleeves`. */
export function Shirt({ color, collar }: CollarProps) {
  return (
    <>
      <Trim color={color} half="M0,28 L6,26.5 L21,35 L16.5,62 L14.5,90 L0,90" />
      <Seam color={color} path="M0,34 L0,90" />
      <Collar color={color} collar={collar} />
    </>
  );
}

export function Cuffs({ color }: ColorProps) {
  return (
    <Trim color={color} pair="M22,108 L29,107.6 L28.8,111.6 L22.2,112 Z" />
  );
}

export function Tie({ color }: ColorProps) {
  return (
    <>
      <Fabric color={color} half="M0,35 L1.5,35 L3.8,74 L0,80" />
      <Trim color={color} half="M0,31 L2.7,32.4 L1.5,36.6 L0,36.8" />
    </>
  );
}

const BOW_TIE_WING = 'M1.4,31.6 L8.4,28 Q9.8,32.8 8.4,37.6 L1.4,34 Z';

/** The heavier outline keeps a white tie visible on a white shirt. */
export function BowTie({ color }: ColorProps) {
  return (
    <>
      <Stroke color={DRAWING_COLORS.ink} width={1.5} pair={BOW_TIE_WING} />
      <Trim color={color} pair={BOW_TIE_WING} />
      <Trim color={color} half="M0,30.8 L1.6,31 L1.6,34.6 L0,34.8" />
    </>
  );
}

const WAISTCOATS = {
  day: {
    outline: 'M0,58 L8,30 L14,32 C13,44 14,52 16.4,58 L15,89 L5,96 L0,91',
    buttons: '0,63 0,70 0,77 0,84',
  },
  evening: {
    outline: 'M0,72 C5,70 8,60 9,44 L14,44 L14,84 L5,93 L0,88',
    buttons: '0,76 0,80 0,84',
  },
};

export function Waistcoat({
  color,
  cut,
}: ColorProps & { cut: keyof typeof WAISTCOATS }) {
  return (
    <>
      <Fabric color={color} half={WAISTCOATS[cut].outline} />
      <Dots
        color={DRAWING_COLORS.stand}
        points={WAISTCOATS[cut].buttons}
        size={1.6}
      />
    </>
  );
}
