import { G } from 'react-native-svg';
import {
  Seam,
  Sheen,
  Stroke,
  Trim,
  type ColorProps,
} from '@/components/dressCode/garments/primitives';

export function LeatherShoes({ color }: ColorProps) {
  return (
    <>
      <Trim
        color={color}
        pair="M3.6,203 L12,203 C13,208 19,210 19.6,214 Q19.6,216 16,216 L5,215.4 Q2.4,215 3,211 Z"
      />
      <Sheen pair="M11,209.4 Q15.5,210 17.4,213.4 Q13,213 11,209.4 Z" />
    </>
  );
}

export function Trainers({
  color,
  soleColor,
}: ColorProps & { soleColor: string }) {
  return (
    <>
      <Trim
        color={color}
        pair="M3.4,203 L12.4,203 C14,207 20,208 20.6,213 L2.6,213 Z"
      />
      <Trim
        color={soleColor}
        pair="M2.4,212.6 L20.8,212.6 Q21.6,216 19,216 L3.6,216 Q2,216 2.4,212.6 Z"
      />
      <Stroke
        color={soleColor}
        width={0.8}
        pair="M9,207.4 L12.6,206 M11,209.6 L14.6,208"
      />
    </>
  );
}

/** Side views, with the heel at the origin. */
const DISPLAY_SHOES = {
  heels:
    'M0,-13 C3,-12 6,-5 11,-4.5 L14,-5 L20,-1 Q20,0 18,0 L11,0 C7,0 6,-6 2.6,-7 L2,0 L0.8,0 L0,-7 Q-1.6,-10 0,-13 Z',
  flats:
    'M0,-6 C4,-3.6 9,-3.2 12,-5 C16,-4 19,-2.6 19,-1 Q19,0 17,0 L0.6,0 Q-1.2,-3 0,-6 Z',
  ankleBoots:
    'M0,-18 L8.4,-18 C8,-11 9,-7 17,-4 Q19.4,-2 18,0 L9,0 L4.6,-2.6 L4.6,0 L0,0 Q-1,-6 0.4,-10 Z',
  tallBoots:
    'M-1,-37 L9,-37 C9,-26 7,-18 7.6,-12 C9,-7 13,-5 17,-3.6 Q19,-2 18,0 L9,0 L4.6,-3 L4.6,0 L0.4,0 Q-0.6,-7 1,-13 C0,-20 -2,-28 -1,-37 Z',
};

/** A pair standing on the floor beside the dress form. */
export function DisplayShoes({
  color,
  cut,
}: ColorProps & { cut: keyof typeof DISPLAY_SHOES }) {
  return ['translate(23 214)', 'translate(17 217)'].map((transform) => (
    <G key={transform} transform={transform}>
      <Trim color={color} path={DISPLAY_SHOES[cut]} />
      <Seam color={color} path={DISPLAY_SHOES[cut]} />
    </G>
  ));
}
