import {
  Bodice,
  Skirt,
  WaistBow,
  Waistband,
} from '@/components/dressCode/garments/dresses';
import { Hat } from '@/components/dressCode/garments/Hat';
import { Jacket, Sleeves } from '@/components/dressCode/garments/jackets';
import {
  Fabric,
  Seam,
  Shadow,
  Sparkles,
  Stroke,
  Trim,
} from '@/components/dressCode/garments/primitives';
import { Cuffs, Shirt } from '@/components/dressCode/garments/shirts';
import {
  DisplayShoes,
  LeatherShoes,
} from '@/components/dressCode/garments/shoes';
import { Jumper, Undershirt } from '@/components/dressCode/garments/tops';
import { Belt, Trousers } from '@/components/dressCode/garments/Trousers';
import type { OutfitProps } from '@/components/dressCode/outfits/outfit';
import { FABRIC_COLORS } from '@/constants/dressCodeColors';

export function LinenSet({ palette }: OutfitProps) {
  const color = palette.getBase(FABRIC_COLORS.white);
  return (
    <>
      <LeatherShoes color={color} />
      <Sleeves color={color} />
      <Cuffs color={color} />
      <Shirt collar="open" color={color} />
      <Seam color={color} path="M6,52 L13,52 L13,60 L9.5,62 L6,60 Z" />
      <Trousers cut="tailored" color={color} />
      <Belt color={color} />
      <Hat cut="boater" color={color} bandColor={color} />
    </>
  );
}

export function TieredDress({ palette }: OutfitProps) {
  const color = palette.getBase(FABRIC_COLORS.white);
  return (
    <>
      <Skirt cut="maxi" color={color} />
      <Seam
        color={color}
        path="M-20.6,116 Q0,123 20.6,116 M-27,156 Q0,165 27,156 M-31.6,190 Q0,200 31.6,190"
      />
      <Bodice neckline="straps" color={color} />
      <WaistBow color={color} />
      <DisplayShoes cut="flats" color={color} />
    </>
  );
}

export function PirateCostume({ palette }: OutfitProps) {
  const dark = palette.getBase(FABRIC_COLORS.black);
  const light = palette.getBase(FABRIC_COLORS.white);
  const braid = palette.getBase(FABRIC_COLORS.gold);
  return (
    <>
      <Undershirt color={light} />
      <Stroke
        isSquare
        color={dark}
        width={2.6}
        path="M-10,43 L10,43 M-10,50 L10,50 M-10,57 L10,57 M-10,64 L10,64 M-10,71 L10,71 M-10,78 L10,78"
      />
      <Trousers cut="tailored" color={palette.getBase(FABRIC_COLORS.brown)} />
      <LeatherShoes color={dark} />
      <Fabric
        color={dark}
        pair="M1,160 L16.4,159 L15.6,172 L14,172 L12.8,206 L3,206 L2.4,172 L1.4,172 Z"
      />
      <Trim color={dark} half="M0,83 L15,83 L15,91 L0,91" />
      <Stroke color={braid} width={1.4} half="M0,83 L3.6,83 L3.6,91 L0,91" />
      <Jacket
        cut="morning"
        color={palette.getTint(1, FABRIC_COLORS.red)}
        lapelColor={braid}
      />
      <Trim color={braid} pair="M20,98 L31.6,97 L30.4,109 L21,109.6 Z" />
      <Hat cut="pirate" color={dark} bandColor={light} />
    </>
  );
}

export function SorcererCostume({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.purple);
  const accent = palette.getBase(FABRIC_COLORS.yellow);
  return (
    <>
      <Skirt cut="gown" color={color} />
      <Fabric
        color={color}
        pair="M17,34 C25,36 27,70 39,104 L27,124 C21,100 19,76 15,52 Z"
      />
      <Bodice neckline="boat" color={color} />
      <Waistband color={accent} />
      <Sparkles
        color={accent}
        size={4}
        points="5,54 -7,100 8,122 -6,146 9,170 -13,188 20,202 -2,204 29,102 -29,102"
      />
      <Hat cut="witch" color={color} bandColor={accent} />
    </>
  );
}

export function SuperheroCostume({ palette }: OutfitProps) {
  const color = palette.getTint(2, FABRIC_COLORS.turquoise);
  const capeColor = palette.getTint(3, FABRIC_COLORS.orange);
  const accent = palette.getBase(FABRIC_COLORS.yellow);
  return (
    <>
      <Fabric
        color={capeColor}
        half="M0,32 L21,33 C34,60 40,130 45,184 Q34,180 25,189 Q12,183 0,190"
      />
      <Shadow half="M0,60 L20,60 L25,189 Q12,183 0,190" />
      <Trousers cut="tailored" color={color} />
      <LeatherShoes color={accent} />
      <Trim color={accent} pair="M2.4,172 L8,165 L14,172 L12.8,206 L3,206 Z" />
      <Jumper color={color} ribColor={accent} />
      <Trim color={accent} path="M5,43 L-8,64 L-1,64 L-5,82 L9,58 L2,58 Z" />
      <Trim color={capeColor} half="M0,13 Q7,8 14,10 Q13,21 5,20.6 L0,18" />
      <Trim
        color={palette.getBase(FABRIC_COLORS.white)}
        pair="M3,15.6 Q6,12 10,13.6 Q8,18.6 3,15.6 Z"
      />
    </>
  );
}

export function StatementJacket({ palette }: OutfitProps) {
  const dark = palette.getBase(FABRIC_COLORS.navy);
  return (
    <>
      <LeatherShoes color={dark} />
      <Undershirt color={palette.getBase(FABRIC_COLORS.white)} />
      <Trousers cut="tailored" color={dark} />
      <Jacket
        cut="open"
        color={palette.getTint(1, FABRIC_COLORS.turquoise)}
        lapelColor={dark}
      />
      <Sparkles
        color={palette.getBase(FABRIC_COLORS.ivory)}
        points="-15,66 15,72 -14,86 24,52 -24,56 25.6,92 -25.6,96"
      />
      <Hat
        cut="top"
        color={palette.getTint(1, FABRIC_COLORS.turquoise)}
        bandColor={palette.getTint(0, FABRIC_COLORS.coral)}
      />
    </>
  );
}

export function StatementDress({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.coral);
  const accent = palette.getBase(FABRIC_COLORS.navy);
  return (
    <>
      <Skirt cut="midi" color={color} />
      <Bodice neckline="halter" color={color} />
      <Sparkles
        color={palette.getBase(FABRIC_COLORS.ivory)}
        size={4}
        points="0,52 -8,100 12,114 -3,124 -16,140 9,144 -5,160 19,162 -20,164"
      />
      <WaistBow color={accent} />
      <DisplayShoes cut="ankleBoots" color={accent} />
    </>
  );
}
