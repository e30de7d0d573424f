import {
  Bodice,
  CapSleeves,
  Necklace,
  Skirt,
  WaistBow,
  Waistband,
} from '@/components/dressCode/garments/dresses';
import { Hat } from '@/components/dressCode/garments/Hat';
import {
  CoatTails,
  Jacket,
  PocketSquare,
} from '@/components/dressCode/garments/jackets';
import {
  Dots,
  Fabric,
  Seam,
  Sheen,
  Sparkles,
  Stroke,
  Trim,
} from '@/components/dressCode/garments/primitives';
import {
  BowTie,
  Cuffs,
  Shirt,
  Tie,
  Waistcoat,
} from '@/components/dressCode/garments/shirts';
import {
  DisplayShoes,
  LeatherShoes,
} from '@/components/dressCode/garments/shoes';
import { Trousers } from '@/components/dressCode/garments/Trousers';
import type { OutfitProps } from '@/components/dressCode/outfits/outfit';
import { FABRIC_COLORS } from '@/constants/dressCodeColors';

// Dinner suits, morning coats and tailcoats are defined by their colors, so
// those pieces bypass the palette.
const { black, white, satin, gray, silver } = FABRIC_COLORS;

export function DinnerSuit({ palette }: OutfitProps) {
  return (
    <>
      <LeatherShoes color={black} />
      <Shirt collar="closed" color={white} />
      <Dots color={black} size={1.7} points="0,45 0,53 0,61 0,69" />
      <Trousers cut="tailored" color={black} />
      <Cuffs color={white} />
      <Jacket cut="dinner" color={black} lapelColor={satin} />
      <BowTie color={black} />
      <PocketSquare color={palette.getTint(0, white)} />
    </>
  );
}

export function LongDress({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.purple);
  const accent = palette.getBase(FABRIC_COLORS.silver);
  return (
    <>
      <Skirt cut="maxi" color={color} />
      <Bodice neckline="halter" color={color} />
      <Waistband color={accent} />
      <DisplayShoes cut="heels" color={accent} />
    </>
  );
}

export function EveningGown({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.emerald);
  const accent = palette.getBase(FABRIC_COLORS.gold);
  return (
    <>
      <Skirt cut="gown" color={color} />
      <Bodice neckline="plunge" color={color} />
      <Seam color={color} path="M10,81 Q2,98 -17,104 M11,83 Q6,108 -17,120" />
      <Waistband color={accent} />
      <Necklace color={palette.getBase(FABRIC_COLORS.champagne)} />
    </>
  );
}

export function EveningTrouserSuit({ palette }: OutfitProps) {
  const color = palette.getTint(1, FABRIC_COLORS.burgundy);
  const accent = palette.getBase(black);
  return (
    <>
      <LeatherShoes color={accent} />
      <Bodice neckline="strapless" color={accent} />
      <Trousers cut="wide" color={color} />
      <Necklace color={palette.getBase(FABRIC_COLORS.champagne)} />
      <Jacket cut="dinner" color={color} lapelColor={accent} />
    </>
  );
}

export function MorningSuit({ palette }: OutfitProps) {
  return (
    <>
      <CoatTails color={black} />
      <LeatherShoes color={black} />
      <Shirt collar="closed" color={white} />
      <Tie color={palette.getTint(0, FABRIC_COLORS.blue)} />
      <Trousers cut="tailored" color={gray} />
      <Stroke
        color={black}
        width={0.6}
        opacity={0.55}
        pair="M3,92 L3,120 L4.6,160 L4.8,204 M6.5,92 L6.6,120 L7,160 L6.8,204 M10,92 L10.6,120 L9.6,160 L9,204 M13,92 L14,120 L12,160 L11,204"
      />
      <Waistcoat
        cut="day"
        color={palette.getTint(1, FABRIC_COLORS.champagne)}
      />
      <Cuffs color={white} />
      <Jacket cut="morning" color={black} />
      <Dots
        color={palette.getTint(0, FABRIC_COLORS.blush)}
        size={4.4}
        points="14.4,45"
      />
      <Hat cut="top" color={silver} bandColor={black} />
    </>
  );
}

export function DayDressAndHat({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.blush);
  const accent = palette.getTint(1, FABRIC_COLORS.burgundy);
  return (
    <>
      <Skirt cut="midi" color={color} />
      <CapSleeves color={color} />
      <Bodice neckline="boat" color={color} />
      <WaistBow color={accent} />
      <Hat cut="wide" color={color} bandColor={accent} />
      <DisplayShoes cut="heels" color={accent} />
    </>
  );
}

export function SkirtSuitAndHat({ palette }: OutfitProps) {
  const color = palette.getTint(2, FABRIC_COLORS.skyBlue);
  const accent = palette.getBase(FABRIC_COLORS.navy);
  return (
    <>
      <Skirt cut="pencil" color={color} />
      <Bodice neckline="boat" color={accent} />
      <Jacket cut="suit" color={color} />
      <Hat cut="boater" color={color} bandColor={accent} />
      <DisplayShoes cut="heels" color={accent} />
    </>
  );
}

export function Tailcoat() {
  return (
    <>
      <CoatTails color={black} />
      <Sheen pair="M16,92 C21,112 22.6,138 20.6,162 L10,156 Z" />
      <LeatherShoes color={black} />
      <Shirt collar="wing" color={white} />
      <Dots color={gray} size={1.5} points="0,47 0,56 0,65" />
      <Trousers cut="tailored" color={black} />
      <Waistcoat cut="evening" color={white} />
      <Cuffs color={white} />
      <Jacket cut="tailcoat" color={black} lapelColor={satin} />
      <BowTie color={white} />
      <Hat cut="top" color={black} bandColor={satin} />
    </>
  );
}

export function BallGown({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.burgundy);
  const accent = palette.getBase(FABRIC_COLORS.ivory);
  return (
    <>
      <Skirt cut="ball" color={color} />
      <Bodice neckline="strapless" color={color} />
      <Trim color={color} half="M0,77 L11.4,76 L11.6,79 L0,88" />
      <Fabric
        color={color}
        pair="M0,51 Q10,48 20,40.6 Q23.4,44 22.6,49.6 Q11,57 0,56 Z"
      />
      <Sparkles
        color={accent}
        size={2.4}
        points="-38,202 -24,207 -8,209 8,209 24,207 38,202 -31,188 -16,194 0,196 16,194 31,188 -22,174 -7,179 7,179 22,174 0,54"
      />
      <Necklace color={accent} />
    </>
  );
}

export function EveningSkirtAndBodice({ palette }: OutfitProps) {
  const skirtColor = palette.getTint(1, FABRIC_COLORS.navy);
  const bodiceColor = palette.getTint(2, FABRIC_COLORS.silver);
  return (
    <>
      <Skirt cut="gown" color={skirtColor} />
      <CapSleeves color={bodiceColor} />
      <Bodice neckline="boat" color={bodiceColor} />
      <Sparkles
        color={skirtColor}
        size={1.8}
        points="-10,44 0,45 10,44 -5,53 5,53 -9,62 0,62 9,62"
      />
      <WaistBow color={skirtColor} />
    </>
  );
}
