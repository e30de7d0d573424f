import { G } from 'react-native-svg';
import { Bodice, Waistband } from '@/components/dressCode/garments/dresses';
import { Stand } from '@/components/dressCode/garments/DressForm';
import { Hat } from '@/components/dressCode/garments/Hat';
import { Jacket, Sleeves } from '@/components/dressCode/garments/jackets';
import {
  Dots,
  Fabric,
  Shadow,
  Sheen,
  Stroke,
  Trim,
} from '@/components/dressCode/garments/primitives';
import {
  BowTie,
  Cuffs,
  Shirt,
  Waistcoat,
} from '@/components/dressCode/garments/shirts';
import {
  DisplayShoes,
  LeatherShoes,
  Trainers,
} from '@/components/dressCode/garments/shoes';
import { Undershirt } from '@/components/dressCode/garments/tops';
import { Belt, Trousers } from '@/components/dressCode/garments/Trousers';
import type { OutfitProps } from '@/components/dressCode/outfits/outfit';
import { FABRIC_COLORS } from '@/constants/dressCodeColors';

export function WaistcoatAndBoater({ palette }: OutfitProps) {
  const color = palette.getTint(1, FABRIC_COLORS.brown);
  const shirtColor = palette.getBase(FABRIC_COLORS.white);
  const accent = palette.getTint(0, FABRIC_COLORS.burgundy);
  return (
    <>
      <LeatherShoes color={palette.getBase(FABRIC_COLORS.black)} />
      <Sleeves color={shirtColor} />
      <Cuffs color={shirtColor} />
      <Stroke isSquare color={accent} width={2.4} pair="M18,63 L28.4,61.6" />
      <Shirt collar="closed" color={shirtColor} />
      <Trousers cut="wide" color={color} />
      <Waistcoat cut="day" color={color} />
      <Stroke
        color={palette.getBase(FABRIC_COLORS.gold)}
        path="M0,77 Q6,86 11.6,76"
      />
      <BowTie color={accent} />
      <Hat
        cut="boater"
        color={palette.getBase(FABRIC_COLORS.champagne)}
        bandColor={accent}
      />
    </>
  );
}

export function FlapperDress({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.black);
  const accent = palette.getBase(FABRIC_COLORS.gold);
  const pearl = palette.getBase(FABRIC_COLORS.ivory);
  return (
    <>
      <Stand />
      <Fabric
        color={color}
        half="M0,50 L9.5,30.4 L14.6,32.6 Q14.6,46 17,52 L17.6,104 L19,146 L0,146"
      />
      <Stroke
        color={accent}
        pair="M0,100 L17,84 M0,94 L17,78 M0,105 L17.4,105"
      />
      {[107, 123, 139].map((top) => (
        <G key={top} transform={`translate(0 ${top})`}>
          <Stroke
            color={accent}
            width={0.9}
            pair="M1.2,3 L1.2,17 M3.6,2.6 L3.8,16.6 M6,2.2 L6.4,16.2 M8.4,1.8 L9,15.8 M10.8,1.4 L11.6,15.4 M13.2,1 L14.2,15 M15.6,0.6 L17,14.6 M17.8,0 L19.8,14"
          />
        </G>
      ))}
      <Stroke
        color={pearl}
        width={1.4}
        pair="M6,28 Q7,62 0,76 M5.6,28 Q5,42 0,44"
      />
      <Trim color={pearl} path="M4,16 C2,4 9,-6 18,-8 C18,2 13,12 4,16 Z" />
      <Trim color={accent} half="M0,14.6 L6,14.6 L6,18.6 L0,18.6" />
      <DisplayShoes cut="heels" color={accent} />
    </>
  );
}

export function LeatherJacketAndJeans({ palette }: OutfitProps) {
  const leather = palette.getBase(FABRIC_COLORS.black);
  return (
    <>
      <Trainers
        color={leather}
        soleColor={palette.getBase(FABRIC_COLORS.white)}
      />
      <Undershirt color={palette.getTint(1, FABRIC_COLORS.white)} />
      <Trousers cut="jeans" color={palette.getBase(FABRIC_COLORS.denim)} />
      <Trim
        color={palette.getBase(FABRIC_COLORS.fadedDenim)}
        pair="M2.4,195 L13.8,195 L13.6,204 L2.6,204 Z"
      />
      <Belt color={leather} />
      <Jacket cut="biker" color={leather} />
      <Sheen pair="M24,42 Q27,58 27.4,74 Q24,58 24,42 Z" />
    </>
  );
}

export function SwingDress({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.red);
  const accent = palette.getBase(FABRIC_COLORS.white);
  return (
    <>
      <Stand />
      <Trim
        color={accent}
        half="M0,140 L41,146 Q46,154 38,156 Q35,162 28,159.6 Q22,165 15,162 Q7,167 0,163"
      />
      <Fabric
        color={color}
        half="M0,78 L11,78 C27,86 38,120 43,148 Q24,160 0,158"
      />
      <Shadow pair="M8,82 Q24,114 28,155 L22,156.4 Q20,116 8,82 Z M3,86 L11,158 L5,158 Z" />
      <Bodice neckline="plunge" color={color} />
      <Dots
        color={accent}
        size={3.8}
        points="-10,54 10,54 -5,68 5,68 -11,92 0,90 11,92 -21,107 -7,105 7,105 21,107 -28,123 -14,121 0,120 14,121 28,123 -34,140 -21,137 -7,136 7,136 21,137 34,140 -15,151 0,151 15,151"
      />
      <Waistband color={accent} />
      <DisplayShoes cut="heels" color={color} />
    </>
  );
}

export function ModSuit({ palette }: OutfitProps) {
  const color = palette.getTint(1, FABRIC_COLORS.olive);
  const knit = palette.getTint(0, FABRIC_COLORS.orange);
  return (
    <>
      <LeatherShoes color={palette.getBase(FABRIC_COLORS.black)} />
      <Undershirt color={knit} />
      <Trim color={knit} half="M0,23 L5.8,22 L7,33 L0,37" />
      <Trousers cut="tailored" color={color} />
      <Jacket cut="open" color={color} />
      <Stroke
        color={palette.getBase(FABRIC_COLORS.ivory)}
        pair="M5.4,34 L0,55 L0,65 M0,55 C6.6,55 6.6,65 0,65 M0,60 L3.4,63.4"
      />
    </>
  );
}

export function ColorBlockDress({ palette }: OutfitProps) {
  const ground = palette.getBase(FABRIC_COLORS.white);
  return (
    <>
      <Stand />
      <Fabric
        color={ground}
        half="M0,34 Q6,34 8,29.4 L16,33 Q15,46 17,52 L17.6,78 L24,128 L0,128"
      />
      <Trim
        color={palette.getTint(0, FABRIC_COLORS.red)}
        path="M-5,54 L17,54 L17.6,78 L18.8,88 L-5,88 Z"
      />
      <Trim
        color={palette.getTint(1, FABRIC_COLORS.blue)}
        path="M-5,88 L-18.8,88 L-22.2,114 L-5,114 Z"
      />
      <Trim
        color={palette.getTint(2, FABRIC_COLORS.yellow)}
        path="M-5,114 L22.2,114 L24,128 L-5,128 Z"
      />
      <Stroke
        isSquare
        color={palette.getBase(FABRIC_COLORS.black)}
        width={2.4}
        path="M-5,33 L-5,128 M-17,54 L17,54 M-18.8,88 L18.8,88 M-22.2,114 L22.2,114"
      />
      <DisplayShoes cut="tallBoots" color={ground} />
    </>
  );
}
