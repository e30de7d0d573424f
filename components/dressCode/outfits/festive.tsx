import {
  Dots,
  Sparkles,
  Stroke,
  Trim,
  type ColorProps,
} from '@/components/dressCode/garments/primitives';
import { LeatherShoes } from '@/components/dressCode/garments/shoes';
import { Jumper } from '@/components/dressCode/garments/tops';
import { Trousers } from '@/components/dressCode/garments/Trousers';
import type { OutfitProps } from '@/components/dressCode/outfits/outfit';
import { DRAWING_COLORS, FABRIC_COLORS } from '@/constants/dressCodeColors';

function FestiveKnit({ palette, color }: OutfitProps & ColorProps) {
  const yarn = palette.getBase(FABRIC_COLORS.white);
  return (
    <>
      <LeatherShoes color={palette.getBase(FABRIC_COLORS.brown)} />
      <Trousers cut="jeans" color={palette.getBase(FABRIC_COLORS.navy)} />
      <Jumper color={color} ribColor={yarn} />
      <Stroke
        color={yarn}
        width={1.2}
        pair="M0,44 L3.4,40.6 L6.8,44 L10.2,40.6 L13.6,44 L17,40.6 L20.4,44 L24.4,40.6 M0,94 L3,91 L6,94 L9,91 L12,94 L15,91 L18,94 M22,100 L24.4,97 L26.6,100 L29,97"
      />
    </>
  );
}

export function TreeJumper({ palette }: OutfitProps) {
  return (
    <>
      <FestiveKnit
        palette={palette}
        color={palette.getTint(0, FABRIC_COLORS.red)}
      />
      <Trim
        color={palette.getBase(FABRIC_COLORS.brown)}
        half="M0,82 L2.2,82 L2.2,88 L0,88"
      />
      <Trim
        color={palette.getBase(FABRIC_COLORS.green)}
        half="M0,52 L7,63 L4,63 L10.4,73 L6.4,73 L13.6,83 L0,83"
      />
      <Dots
        color={palette.getBase(FABRIC_COLORS.white)}
        size={2.2}
        points="1.4,61 -3,69 4,71 -6,79 1,78 7.6,80 -13,56 13,58 -14,68 15,70"
      />
      <Sparkles
        color={palette.getBase(FABRIC_COLORS.yellow)}
        size={5}
        points="0,51.4"
      />
    </>
  );
}

export function ReindeerJumper({ palette }: OutfitProps) {
  const fur = palette.getBase(FABRIC_COLORS.beige);
  return (
    <>
      <FestiveKnit
        palette={palette}
        color={palette.getTint(1, FABRIC_COLORS.emerald)}
      />
      <Stroke
        color={palette.getBase(FABRIC_COLORS.white)}
        width={1.6}
        pair="M3.6,64 Q10,58 10,49.6 M7.4,59.6 L14,56 M9.4,54.6 L5.4,51"
      />
      <Trim color={fur} pair="M6,66 Q11,61.6 14.6,64 Q12,70 6,69 Z" />
      <Trim color={fur} half="M0,62 C9,62 8,72 7.6,77 Q7,86 0,86" />
      <Dots color={DRAWING_COLORS.ink} points="-3,71 3,71" />
      <Dots
        color={palette.getBase(FABRIC_COLORS.red)}
        size={6.4}
        points="0,80"
      />
    </>
  );
}

export function SnowflakeJumper({ palette }: OutfitProps) {
  return (
    <>
      <FestiveKnit
        palette={palette}
        color={palette.getTint(2, FABRIC_COLORS.blue)}
      />
      <Stroke
        color={palette.getBase(FABRIC_COLORS.white)}
        width={1.5}
        pair="M0,53 L0,83 M-13,60.5 L13,75.5 M0,59 L4,55.6 M0,77 L4,80.4 M8.6,58.4 L7.8,63.5 L12.8,65.4 M8.6,77.6 L7.8,72.5 L12.8,70.6"
      />
    </>
  );
}
