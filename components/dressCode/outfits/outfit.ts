import type { ComponentType } from 'react';
import type { OutfitPalette } from '@/domain/dressCode/outfitPalette';

export type OutfitProps = { palette: OutfitPalette };

/** The garments on one dress form, in painting order. */
export type Outfit = ComponentType<OutfitProps>;
