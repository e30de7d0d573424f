import fc from 'fast-check';
import { closeSymmetricPath } from '@/components/dressCode/garments/mirrorPath';
import {
  FABRIC_COLORS,
  SWATCH_COLORS,
  SWATCH_KEYS,
} from '@/constants/dressCodeColors';
import { LIMITS } from '@/constants/limits';
import { createOutfitPalette } from '@/domain/dressCode/outfitPalette';

const NO_COLORS = { wear: [], avoid: [], isAllWhite: false };

test('cycles through the colors to wear', () => {
  const palette = createOutfitPalette({ ...NO_COLORS, wear: ['red', 'gold'] });

  expect(
    [0, 1, 2].map((index) => palette.getTint(index, SWATCH_COLORS.blue)),
  ).toEqual([SWATCH_COLORS.red, SWATCH_COLORS.gold, SWATCH_COLORS.red]);
});

test('keeps a dark suit dark with a pastel palette', () => {
  const palette = createOutfitPalette({ ...NO_COLORS, wear: ['blush'] });

  expect(palette.getDarkTint(SWATCH_COLORS.navy)).toBe(SWATCH_COLORS.navy);
});

test('replaces ivory cloth when white is avoided', () => {
  const palette = createOutfitPalette({ ...NO_COLORS, avoid: ['white'] });

  expect(palette.getBase(SWATCH_COLORS.ivory)).toBe(SWATCH_COLORS.skyBlue);
});

test('never returns an avoided color', () => {
  const swatches = fc.subarray([...SWATCH_KEYS], {
    maxLength: LIMITS.dressCodeColors,
  });
  const outfitColors = fc.record({
    wear: swatches,
    avoid: swatches,
    isAllWhite: fc.boolean(),
  });

  fc.assert(
    fc.property(outfitColors, (colors) => {
      const palette = createOutfitPalette(colors);
      const results = Object.values(FABRIC_COLORS).flatMap((color, index) => [
        palette.getBase(color),
        palette.getDarkTint(color),
        palette.getTint(index, color),
      ]);

      expect(
        colors.avoid.filter((swatch) =>
          results.includes(SWATCH_COLORS[swatch]),
        ),
      ).toEqual([]);
    }),
  );
});

test('closes a half outline along its mirror image', () => {
  expect(closeSymmetricPath('M0,0 L4,1 Q6,3 0,8')).toBe(
    'M0,0 L4,1 Q6,3 0,8 L0,8 Q-6,3 -4,1 L0,0 Z',
  );
});
