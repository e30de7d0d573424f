import { G } from 'react-native-svg';
import {
  Fabric,
  Trim,
  type ColorProps,
} from '@/components/dressCode/garments/primitives';

const HATS = {
  top: {
    crown: 'M0,-7 Q7,-7 10.4,-5.6 Q8.6,4 9,14 L0,14',
    band: 'M0,9.6 L8.9,9 L9,13.6 L0,14',
    brim: 'M0,13.6 Q11,13.6 15.6,10.6 Q16,17 0,17.6',
  },
  wide: {
    crown: 'M0,2 Q9.6,2 10,14 L0,14',
    band: 'M0,9.6 L9.4,9 L10,13 L0,14',
    brim: 'M0,13 Q18,11 29,17.6 Q16,22 0,20.6',
  },
  boater: {
    crown: 'M0,5 L9.6,5.6 L10,15 L0,15',
    band: 'M0,10 L9.8,10 L10,14.6 L0,14.6',
    brim: 'M0,14.4 L18,14.4 Q18,17.4 0,18',
  },
  witch: {
    crown: 'M0,-14 Q4,4 10,14 L0,14',
    band: 'M0,9 L7,8.4 L10,13.6 L0,14.6',
    brim: 'M0,13.6 Q14,12 24,16.6 Q12,20.6 0,20',
  },
  pirate: {
    crown: 'M0,-1 C10,-1 11,9 22,9 Q20,17 0,17',
    band: 'M0,4 Q3.4,4 3.2,7.6 L1.8,9 L1.8,11 L0,11',
    brim: 'M0,15 Q16,15 22,9 Q21,18.6 0,18.6',
  },
};

type HatProps = ColorProps & { cut: keyof typeof HATS; bandColor: string };

/** Rests at a tilt on the neck of the dress form. */
export function Hat({ color, bandColor, cut }: HatProps) {
  const { crown, band, brim } = HATS[cut];
  return (
    <G transform="rotate(-8 0 16)">
      <Fabric color={color} half={crown} />
      <Trim color={bandColor} half={band} />
      <Fabric color={color} half={brim} />
    </G>
  );
}
