import {
  Bodice,
  CapSleeves,
  Necklace,
  Skirt,
  WaistBow,
  Waistband,
} from '@/components/dressCode/garments/dresses';
import { Stand } from '@/components/dressCode/garments/DressForm';
import { Jacket, PocketSquare } from '@/components/dressCode/garments/jackets';
import {
  Dots,
  Stroke,
  type ColorProps,
} from '@/components/dressCode/garments/primitives';
import {
  Collar,
  Cuffs,
  Shirt,
  Tie,
} from '@/components/dressCode/garments/shirts';
import {
  DisplayShoes,
  LeatherShoes,
  Trainers,
} from '@/components/dressCode/garments/shoes';
import { Hoodie, Jumper, TShirt } from '@/components/dressCode/garments/tops';
import { Belt, Trousers } from '@/components/dressCode/garments/Trousers';
import type { OutfitProps } from '@/components/dressCode/outfits/outfit';
import { FABRIC_COLORS } from '@/constants/dressCodeColors';

export function JeansAndTShirt({ palette }: OutfitProps) {
  return (
    <>
      <Trainers
        color={palette.getBase(FABRIC_COLORS.navy)}
        soleColor={palette.getBase(FABRIC_COLORS.white)}
      />
      <Trousers cut="jeans" color={palette.getBase(FABRIC_COLORS.denim)} />
      <TShirt color={palette.getTint(1, FABRIC_COLORS.coral)} />
      <Stroke
        isSquare
        color={palette.getBase(FABRIC_COLORS.white)}
        width={2.4}
        path="M-17,62 L17,62 M-16.8,69 L16.8,69 M-16.8,76 L16.8,76"
      />
    </>
  );
}

export function Sundress({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.yellow);
  return (
    <>
      <Skirt cut="flared" color={color} />
      <Bodice neckline="straps" color={color} />
      <Dots
        color={palette.getBase(FABRIC_COLORS.white)}
        size={2.6}
        points="-6,92 7,96 -15,106 0,108 15,110 -21,124 -8,122 7,124 22,126 -27,137 -14,138 0,139 15,139"
      />
      <Jacket cut="biker" color={palette.getBase(FABRIC_COLORS.fadedDenim)} />
      <DisplayShoes cut="flats" color={palette.getBase(FABRIC_COLORS.brown)} />
    </>
  );
}

export function HoodieAndShorts({ palette }: OutfitProps) {
  return (
    <>
      <Stand />
      <Trousers cut="shorts" color={palette.getBase(FABRIC_COLORS.beige)} />
      <Hoodie color={palette.getTint(2, FABRIC_COLORS.turquoise)} />
      <DisplayShoes cut="flats" color={palette.getBase(FABRIC_COLORS.navy)} />
    </>
  );
}

export function BlazerAndChinos({ palette }: OutfitProps) {
  const leather = palette.getBase(FABRIC_COLORS.brown);
  return (
    <>
      <LeatherShoes color={leather} />
      <Shirt collar="open" color={palette.getBase(FABRIC_COLORS.white)} />
      <Trousers cut="tailored" color={palette.getBase(FABRIC_COLORS.beige)} />
      <Belt color={leather} />
      <Jacket cut="open" color={palette.getTint(1, FABRIC_COLORS.blue)} />
    </>
  );
}

export function ShirtDress({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.sage);
  const leather = palette.getBase(FABRIC_COLORS.brown);
  return (
    <>
      <Skirt cut="midi" color={color} />
      <CapSleeves color={color} />
      <Bodice neckline="boat" color={color} />
      <Collar collar="open" color={color} />
      <Dots
        color={leather}
        size={1.8}
        points="0,51 0,60 0,69 0,90 0,103 0,116 0,129 0,142 0,155"
      />
      <Waistband color={leather} />
      <DisplayShoes cut="ankleBoots" color={leather} />
    </>
  );
}

export function KnitAndCollar({ palette }: OutfitProps) {
  return (
    <>
      <LeatherShoes color={palette.getBase(FABRIC_COLORS.brown)} />
      <Trousers cut="jeans" color={palette.getBase(FABRIC_COLORS.navy)} />
      <Jumper color={palette.getTint(2, FABRIC_COLORS.terracotta)} />
      <Collar collar="closed" color={palette.getBase(FABRIC_COLORS.white)} />
    </>
  );
}

export function PartySuit({ palette }: OutfitProps) {
  const color = palette.getTint(1, FABRIC_COLORS.burgundy);
  const shirtColor = palette.getBase(FABRIC_COLORS.white);
  return (
    <>
      <LeatherShoes color={palette.getBase(FABRIC_COLORS.black)} />
      <Shirt collar="open" color={shirtColor} />
      <Trousers cut="tailored" color={color} />
      <Cuffs color={shirtColor} />
      <Jacket cut="suit" color={color} />
      <PocketSquare color={palette.getTint(0, FABRIC_COLORS.blush)} />
    </>
  );
}

export function CocktailDress({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.coral);
  const accent = palette.getBase(FABRIC_COLORS.black);
  return (
    <>
      <Skirt cut="flared" color={color} />
      <Bodice neckline="strapless" color={color} />
      <WaistBow color={accent} />
      <Necklace color={palette.getBase(FABRIC_COLORS.champagne)} />
      <DisplayShoes cut="heels" color={accent} />
    </>
  );
}

export function Jumpsuit({ palette }: OutfitProps) {
  const color = palette.getTint(2, FABRIC_COLORS.turquoise);
  const accent = palette.getBase(FABRIC_COLORS.gold);
  return (
    <>
      <LeatherShoes color={accent} />
      <Trousers cut="wide" color={color} />
      <Bodice neckline="halter" color={color} />
      <Waistband color={accent} />
    </>
  );
}

function SuitAndTie({
  palette,
  color,
  tieColor,
}: OutfitProps & ColorProps & { tieColor: string }) {
  const shirtColor = palette.getBase(FABRIC_COLORS.white);
  return (
    <>
      <LeatherShoes color={palette.getBase(FABRIC_COLORS.black)} />
      <Shirt collar="closed" color={shirtColor} />
      <Tie color={tieColor} />
      <Trousers cut="tailored" color={color} />
      <Cuffs color={shirtColor} />
      <Jacket cut="suit" color={color} />
      <PocketSquare color={shirtColor} />
    </>
  );
}

export function LoungeSuit({ palette }: OutfitProps) {
  return (
    <SuitAndTie
      palette={palette}
      color={palette.getDarkTint(FABRIC_COLORS.navy)}
      tieColor={palette.getTint(1, FABRIC_COLORS.red)}
    />
  );
}

export function DarkSuit({ palette }: OutfitProps) {
  return (
    <SuitAndTie
      palette={palette}
      color={palette.getBase(FABRIC_COLORS.charcoal)}
      tieColor={palette.getTint(0, FABRIC_COLORS.purple)}
    />
  );
}

export function TailoredDress({ palette }: OutfitProps) {
  const color = palette.getTint(0, FABRIC_COLORS.blue);
  const accent = palette.getBase(FABRIC_COLORS.navy);
  return (
    <>
      <Skirt cut="pencil" color={color} />
      <CapSleeves color={color} />
      <Bodice neckline="boat" color={color} />
      <Waistband color={accent} />
      <DisplayShoes cut="heels" color={accent} />
    </>
  );
}

export function TrouserSuit({ palette }: OutfitProps) {
  const color = palette.getTint(2, FABRIC_COLORS.gray);
  return (
    <>
      <LeatherShoes color={palette.getBase(FABRIC_COLORS.black)} />
      <Bodice neckline="boat" color={palette.getBase(FABRIC_COLORS.blush)} />
      <Trousers cut="wide" color={color} />
      <Jacket cut="suit" color={color} />
    </>
  );
}
