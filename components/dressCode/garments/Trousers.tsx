import {
  Fabric,
  Seam,
  Shadow,
  Stroke,
  Trim,
  type ColorProps,
} from '@/components/dressCode/garments/primitives';
import { DRAWING_COLORS } from '@/constants/dressCodeColors';

const TROUSERS = {
  tailored: {
    outline:
      'M0,87 L14.6,87 C17.5,98 18,108 17,120 L13.8,160 L12.6,205 L3,205 L2.6,160 L0,116',
    seams: 'M9,112 L7.8,204 M0,91 L0,114',
    folds: 'M0,116 L3.4,126 L4.8,160 L4.4,205 L3,205 L2.6,160 Z',
  },
  jeans: {
    outline:
      'M0,87 L14.6,87 C17.5,98 18,108 17,120 L14.4,160 L13,204 L3,204 L2.4,160 L0,116',
    seams:
      'M8,91 Q9,100 16.6,101 M0,91 L0,114 M5,152 Q8,155 12,153 M6,157 L11,158 M3,198 L13,198',
    folds:
      'M0,116 L3.4,126 L4.6,160 L4.4,198 L13.2,198 L13,204 L3,204 L2.4,160 Z',
  },
  wide: {
    outline:
      'M0,77 L11,77 C16,88 18,98 18.5,112 L22.5,207 Q12,210 2.2,207 L0,114',
    seams: 'M6,81 L12,207 M0,82 L0,112',
    folds: 'M10,96 L18.5,208 L15,208.5 Z M0,114 L6,208 L2.2,207 Z',
  },
  flared: {
    outline:
      'M0,80 L14,80 C17,92 17.5,104 16,120 L12.5,155 C14,175 21,195 25,206 Q12,210 1,206 C1.5,190 4,172 3.5,155 L0,112',
    seams: 'M8.5,100 L8,155 L12,207 M0,84 L0,110',
    folds: 'M10,160 L20,207.5 L16,208 Z',
  },
  baggy: {
    outline:
      'M0,88 L14.6,88 C20,104 21.5,130 21,160 L21,199 L18,206 L3.5,206 L1.6,199 L0,122',
    seams:
      'M8,92 Q9,101 17.6,102 M0,92 L0,118 M0,92 L15.6,92 M4,194 Q11,199 19,193 M6,200 L16,202',
    folds: 'M0,122 L4,134 L6,170 L4.6,206 L1.6,199 Z',
  },
  shorts: {
    outline: 'M0,88 L15,88 C18.5,100 20,122 20.5,144 L3,146 L0,118',
    seams: 'M2.6,141.5 L20.3,139.5 M0,92 L0,116',
    folds: 'M0,118 L5.6,145.7 L3,146 Z',
  },
};

export function Trousers({
  color,
  cut,
}: ColorProps & { cut: keyof typeof TROUSERS }) {
  const { outline, seams, folds } = TROUSERS[cut];
  return (
    <>
      <Fabric color={color} half={outline} />
      <Shadow pair={folds} />
      <Seam color={color} pair={seams} />
    </>
  );
}

export function Belt({ color }: ColorProps) {
  return (
    <>
      <Trim color={color} half="M0,87 L14.6,87 L15.4,90.6 L0,90.6" />
      <Stroke
        color={DRAWING_COLORS.form}
        half="M0,86.8 L2.4,86.8 L2.4,90.8 L0,90.8"
      />
    </>
  );
}
