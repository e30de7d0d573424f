import { Sleeves } from '@/components/dressCode/garments/jackets';
import {
  Fabric,
  Seam,
  Shadow,
  Trim,
  type ColorProps,
} from '@/components/dressCode/garments/primitives';
import { Cuffs } from '@/components/dressCode/garments/shirts';

const NECK_RIB = 'M0,33.6 Q5.4,33.6 6.6,27.8 L9,29 Q7.4,36.4 0,36.4';

export function TShirt({ color }: ColorProps) {
  return (
    <>
      <Fabric
        color={color}
        half="M0,35 Q6,35 7.5,28.5 L21,34 C25,38 28,48 30.4,57 L20.6,61 L17.6,54 C16.6,70 17,84 18,97 Q9,99.6 0,99"
      />
      <Shadow pair="M17.6,54 L18.6,44 L15,60 L17.2,72 Z" />
      <Seam color={color} pair="M20,58.6 L29.6,54.8 M0,96.4 Q9,97 17.6,94.6" />
      <Trim color={color} half={NECK_RIB} />
    </>
  );
}

/** A crew-neck top without sleeves, to go under an open jacket. */
export function Undershirt({ color }: ColorProps) {
  return (
    <>
      <Fabric color={color} half="M0,35 Q6,35 7.5,28.5 L15,33 L14.6,89 L0,89" />
      <Trim color={color} half={NECK_RIB} />
    </>
  );
}

export function Jumper({
  color,
  ribColor = color,
}: ColorProps & { ribColor?: string }) {
  return (
    <>
      <Sleeves color={color} />
      <Cuffs color={ribColor} />
      <Fabric
        color={color}
        half="M0,35 Q6,35 7.5,28.5 L22,35 C20.6,52 19.6,74 19.6,94 L17.6,99 L0,99"
      />
      <Trim color={ribColor} half="M0,98 L17.8,98 L17.6,104 L0,104.6" />
      <Seam
        color={ribColor}
        pair="M1.5,99 L1.5,104 M4.5,99 L4.5,104 M7.5,99 L7.5,104 M10.5,99 L10.5,104 M13.5,99 L13.5,103.6"
      />
      <Trim color={ribColor} half={NECK_RIB} />
    </>
  );
}

export function Hoodie({ color }: ColorProps) {
  return (
    <>
      <Jumper color={color} />
      <Fabric
        color={color}
        pair="M0,42 C3,37 6,30 5.4,22 C12,21 17,27 16,33 Q10,41 0,42 Z"
      />
      <Seam
        color={color}
        pair="M3.4,42 L4,57 M0,76 L9,76 Q10,85 14,87 L13,94 L0,94"
      />
    </>
  );
}
