import {
  Dots,
  Fabric,
  Seam,
  Shadow,
  Trim,
  type ColorProps,
} from '@/components/dressCode/garments/primitives';
import { DRAWING_COLORS } from '@/constants/dressCodeColors';

const JACKETS = {
  suit: {
    front:
      'M7,27.5 L22.5,35 C22,50 17,66 17,80 C17.5,92 20,102 20,113 L8,115 C3,114 1,100 0,90 L0,78 C3,62 7,46 7,27.5 Z',
    lapel:
      'M7,26.5 L11,30 L13.8,39 L10.8,41 L14.5,43.5 C11,57 5,70 0,79 C3,62 6.5,46 7,26.5 Z',
    seams:
      'M9,96 L17.5,95 L17.8,98.5 L9.3,99.5 Z M0,90 C1,100 3,114 8,115 L20,113',
    buttons: '0,80 0,88',
  },
  open: {
    front:
      'M7,27.5 L22.5,35 C22,50 18,66 18,80 C18.5,92 21,100 21,110 L12,112 C8,110 7,92 7,76 Z',
    lapel: 'M7,26.5 L11,30 L14.5,39 L11.8,41 L15.5,43.5 C14,55 10,68 7,77 Z',
    seams: 'M11,92 L18.5,91.5 L19.3,103 Q15,106 12,103.5 Z',
    buttons: '-9.5,80 -9.8,88',
  },
  dinner: {
    front:
      'M7,27.5 L22.5,35 C22,50 17,66 17,80 C17.5,92 20,102 20,113 L8,115 C3,114 1,100 0,92 L0,84 C6,68 9.5,48 7,27.5 Z',
    lapel:
      'M7,26.5 C13,30 16,42 15,52 C13.5,66 6,78 0,85 C6,68 9.5,48 7,26.5 Z',
    seams: 'M9,97 L17.5,96 M0,92 C1,100 3,114 8,115 L20,113',
    buttons: '0,87',
  },
  morning: {
    front:
      'M7,27.5 L22.5,35 C22,50 17.5,66 17.5,82 C21,100 23.5,128 22,156 Q17.5,159 16,152 C16,124 13,100 6.5,82 C8,66 9,46 7,27.5 Z',
    lapel:
      'M7,26.5 L11,30 L12.8,40 L18,37.5 C16,55 11,70 6.5,81 C8,66 9,46 7,26.5 Z',
    seams: 'M9,88 L18,86',
    buttons: '-9,83',
  },
  tailcoat: {
    front: 'M7,27.5 L22.5,35 C22,50 18,66 17,82 L9,90 L8.6,66 Q10,46 7,27.5 Z',
    lapel: 'M7,26.5 L11,30 L13,40 L19,37 C17,52 13,62 8.6,72 Q10,46 7,26.5 Z',
    seams: 'M17,82 L9,90',
    buttons: '14,68 13,74 12,80 -14,68 -13,74 -12,80',
  },
  biker: {
    front: 'M7,27.5 L22.5,35 C22,50 19,70 18,90 L8,92 Z',
    lapel: 'M7,26 L15,31 L16,39 L11.5,40 L19,46 L7.6,64 Z',
    seams: 'M8,86.5 L18,85 M11,76 L16,68 M9.4,64 L9.6,86',
    buttons: '16,46 -16,46 14,36.5 -14,36.5',
  },
};

export function Sleeves({ color }: ColorProps) {
  return (
    <>
      <Fabric
        color={color}
        pair="M21,34.5 C26,36 27,44 27.8,54 L30.2,82 L29.6,108 L21.4,108.5 L20.6,82 L16,52 Z"
      />
      <Shadow pair="M19,52 L22.6,80 L23,108.4 L21.4,108.5 L20.6,82 L17,58 Z" />
      <Seam color={color} pair="M21.2,78 Q24,80 26,78.5" />
    </>
  );
}

type JacketProps = ColorProps & {
  cut: keyof typeof JACKETS;
  lapelColor?: string;
};

export function Jacket({ color, cut, lapelColor = color }: JacketProps) {
  const { front, lapel, seams, buttons } = JACKETS[cut];
  return (
    <>
      <Sleeves color={color} />
      <Fabric color={color} pair={front} />
      <Trim color={lapelColor} pair={lapel} />
      <Seam
        color={color}
        pair={`${lapel} ${seams} M22.4,36 Q21.6,48 19.4,60`}
      />
      <Dots color={DRAWING_COLORS.form} points={buttons} size={1.9} />
    </>
  );
}

/** The back of a long coat. Draw it before the trousers. */
export function CoatTails({ color }: ColorProps) {
  return (
    <Fabric
      color={color}
      pair="M3,84 L17,82 C23,104 25.5,136 22,166 Q11,162 3,142 Z"
    />
  );
}

export function PocketSquare({ color }: ColorProps) {
  return (
    <Trim
      color={color}
      path="M12.6,57 L14.4,52.4 L16,54.6 L17.6,52.6 L19,56.2 Z"
    />
  );
}
