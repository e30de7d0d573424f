import {
  Bodice,
  CapSleeves,
  Skirt,
  WaistBow,
} from '@/components/dressCode/garments/dresses';
import { Stand } from '@/components/dressCode/garments/DressForm';
import { Hat } from '@/components/dressCode/garments/Hat';
import { Jacket, Sleeves } from '@/components/dressCode/garments/jackets';
import {
  Dots,
  Fabric,
  Seam,
  Sparkles,
  Stroke,
  Trim,
} from '@/components/dressCode/garments/primitives';
import { Collar, Shirt } from '@/components/dressCode/garments/shirts';
import {
  DisplayShoes,
  LeatherShoes,
  Trainers,
} from '@/components/dressCode/garments/shoes';
import {
  Hoodie,
  Jumper,
  Undershirt,
} from '@/components/dressCode/garments/tops';
import { Trousers } from '@/components/dressCode/garments/Trousers';
import type { OutfitProps } from '@/components/dressCode/outfits/outfit';
import { FABRIC_COLORS } from '@/constants/dressCodeColors';

export function DiscoSuit({ palette }: OutfitProps) {
  const color = palette.getTint(1, FABRIC_COLORS.ivory);
  const shirtColor = palette.getTint(0, FABRIC_COLORS.purple);
  return (
    <>
      <LeatherShoes color={palette.getBase(FABRIC_COLORS.brown)} />
      <Shirt collar="open" color={shirtColor} />
      <Trousers cut="flared" color={color} />
      <Jacket cut="open" color={color} />
      <Collar collar="dagger" color={shirtColor} />
      <Dots
        color={palette.getBase(FABRIC_COLORS.gold)}
        size={4}
        points="0,39"
      />
    </>
  );
}

export function FlaredJumpsuit({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.orange);
  const accent = palette.getBase(FABRIC_COLORS.brown);
  return (
    <>
      <LeatherShoes color={accent} />
      <Fabric
        color={color}
        pair="M15,33 C23,34 24,56 25.6,74 Q30,94 38,106 Q28,114 20,108 Q21,80 15,52 Z"
      />
      <Trousers cut="flared" color={color} />
      <Bodice neckline="plunge" color={color} />
      <Stroke
        isSquare
        color={accent}
        width={3}
        pair="M1.6,199 L22,199 M20.4,103 L33.6,100"
      />
      <Stroke
        isSquare
        color={palette.getBase(FABRIC_COLORS.yellow)}
        width={3}
        pair="M2,194 L20,194 M20.4,98 L31,95.4"
      />
      <Trim color={accent} half="M0,76 L11.8,76 L14.6,83 L0,83" />
      <Dots
        color={palette.getBase(FABRIC_COLORS.yellow)}
        size={7}
        points="0,79.5"
      />
      <Hat cut="wide" color={accent} bandColor={color} />
    </>
  );
}

export function ShellSuit({ palette }: OutfitProps) {
  const color = palette.getTint(1, FABRIC_COLORS.turquoise);
  const panelColor = palette.getTint(0, FABRIC_COLORS.fuchsia);
  const light = palette.getBase(FABRIC_COLORS.white);
  return (
    <>
      <Trainers color={light} soleColor={panelColor} />
      <Trousers cut="baggy" color={color} />
      <Trim color={panelColor} pair="M20.8,140 L21,156 L1.2,172 L0.9,158 Z" />
      <Jumper
        color={color}
        ribColor={palette.getTint(2, FABRIC_COLORS.purple)}
      />
      <Trim color={panelColor} half="M0,58 L25.4,39.6 L27.8,54 L0,74" />
      <Stroke
        isSquare
        color={palette.getBase(FABRIC_COLORS.yellow)}
        width={3}
        path="M-27.8,56 L0,76 L27.8,56"
      />
      <Stroke color={light} path="M0,35 L0,104" />
      <Collar
        collar="closed"
        color={palette.getTint(2, FABRIC_COLORS.purple)}
      />
    </>
  );
}

export function RuffledDress({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.fuchsia);
  const accent = palette.getTint(1, FABRIC_COLORS.purple);
  return (
    <>
      <Stand />
      <Fabric
        color={color}
        half="M0,108 L22,108 L33,132 Q28,139 21,135 Q15,142 8,138 Q4,141 0,140"
      />
      <Fabric
        color={accent}
        half="M0,92 L17,92 L29,114 Q24,121 18,117 Q13,124 7,120 Q3,123 0,122"
      />
      <Fabric
        color={color}
        half="M0,78 L11,78 L24,97 Q20,103 15,100 Q11,106 6,102 Q3,105 0,104"
      />
      <Bodice neckline="strapless" color={color} />
      <Fabric
        color={color}
        pair="M14,35 C18,22 35,26 34,41 Q33,54 22,57 L15.6,51 Z"
      />
      <Seam
        color={color}
        pair="M17,38 Q22,30 27,31 M17,43 Q25,38 31,41 M18,49 Q24,51 28,49"
      />
      <WaistBow color={palette.getBase(FABRIC_COLORS.yellow)} />
      <DisplayShoes cut="heels" color={accent} />
    </>
  );
}

export function FlannelAndJeans({ palette }: OutfitProps) {
  const color = palette.getTint(1, FABRIC_COLORS.red);
  const dark = palette.getBase(FABRIC_COLORS.black);
  return (
    <>
      <Trainers color={dark} soleColor={palette.getBase(FABRIC_COLORS.white)} />
      <Undershirt color={dark} />
      <Trousers cut="baggy" color={palette.getBase(FABRIC_COLORS.fadedDenim)} />
      <Sleeves color={color} />
      <Fabric
        color={color}
        pair="M7,27.5 L22,35 L19.6,62 L20.6,106 Q14,113 7.6,110 Z"
      />
      <Stroke
        isSquare
        color={dark}
        width={3.4}
        opacity={0.4}
        pair="M11.4,31 L11.4,110 M17.6,34 L17.6,108 M23.6,38 L25.8,82 L25.6,108 M7.2,46 L26.8,46 M7.2,57 L28,57 M7.4,68 L29,68 M7.4,79 L29.8,79 M7.4,90 L30,90 M7.6,101 L29.8,101"
      />
      <Trim color={color} pair="M6,25 L13,30 L13.6,41 L7,36 Z" />
    </>
  );
}

export function SlipDressOverTShirt({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.emerald);
  const light = palette.getBase(FABRIC_COLORS.white);
  const dark = palette.getBase(FABRIC_COLORS.black);
  return (
    <>
      <CapSleeves color={light} />
      <Bodice neckline="boat" color={light} />
      <Skirt cut="pencil" color={color} />
      <Bodice neckline="straps" color={color} />
      <Sparkles
        color={light}
        size={2.2}
        points="-8,60 6,66 -4,88 9,98 -10,108 2,116 11,128 -7,134 4,148 -9,154"
      />
      <Stroke isSquare color={dark} width={2} path="M-5.2,23 Q0,25 5.2,23" />
      <DisplayShoes cut="ankleBoots" color={dark} />
    </>
  );
}

export function VelourTracksuit({ palette }: OutfitProps) {
  const color = palette.getTint(1, FABRIC_COLORS.blush);
  const light = palette.getBase(FABRIC_COLORS.white);
  return (
    <>
      <Trainers color={light} soleColor={light} />
      <Trousers cut="flared" color={color} />
      <Hoodie color={color} />
      <Stroke
        color={light}
        width={1.2}
        pair="M0,42 L0,104 M24.6,41 L28.4,82 L28,107 M15.2,108 L11,155 Q13.6,180 22,204"
      />
      <Sparkles color={light} points="10,54 13.6,61 -11,58" />
    </>
  );
}

export function CropTopAndCargos({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.fuchsia);
  const cargoColor = palette.getBase(FABRIC_COLORS.olive);
  const light = palette.getBase(FABRIC_COLORS.white);
  return (
    <>
      <Trainers color={light} soleColor={color} />
      <Trousers cut="baggy" color={cargoColor} />
      <Trim
        color={cargoColor}
        pair="M11,134 L22.4,133 L22.8,152 L11.6,153 Z M10.6,132 L22.6,131 L22.8,137 L10.8,138 Z"
      />
      <Stroke
        color={palette.getBase(FABRIC_COLORS.silver)}
        width={1.2}
        path="M-15,91 L15,91 M3,91 Q10,112 16,93"
      />
      <Fabric
        color={color}
        half="M0,50 Q6,49 10,44 L10.4,31 L12,31.6 L11.8,44 L16.6,51 Q16.4,60 13.4,68 L0,69"
      />
      <Trim color={light} pair="M0,59 C3,51 9,54 4.6,59.4 C8,64 2,66 0,60 Z" />
      <Trim
        color={color}
        pair="M0,19 L10.6,18 Q11,25 5.6,24.6 Q1.6,24.6 1.2,20 L0,20 Z"
      />
    </>
  );
}
