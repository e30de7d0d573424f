import * as earlyDecades from '@/components/dressCode/outfits/earlyDecades';
import * as everyday from '@/components/dressCode/outfits/everyday';
import * as festive from '@/components/dressCode/outfits/festive';
import * as formal from '@/components/dressCode/outfits/formal';
import * as lateDecades from '@/components/dressCode/outfits/lateDecades';
import type { Outfit } from '@/components/dressCode/outfits/outfit';
import * as themes from '@/components/dressCode/outfits/themes';
import type { IllustrationKey } from '@/domain/dressCode/headlines';

/** Thumbnails show only the first two outfits, so those must identify the dress code. */
export const OUTFITS: Record<IllustrationKey, Outfit[]> = {
  none: [
    everyday.HoodieAndShorts,
    everyday.CocktailDress,
    everyday.BlazerAndChinos,
  ],
  casual: [
    everyday.JeansAndTShirt,
    everyday.Sundress,
    everyday.HoodieAndShorts,
  ],
  smartCasual: [
    everyday.BlazerAndChinos,
    everyday.ShirtDress,
    everyday.KnitAndCollar,
  ],
  cocktail: [everyday.PartySuit, everyday.CocktailDress, everyday.Jumpsuit],
  loungeSuit: [
    everyday.LoungeSuit,
    everyday.TailoredDress,
    everyday.TrouserSuit,
  ],
  blackTieOptional: [everyday.DarkSuit, formal.LongDress, formal.DinnerSuit],
  blackTie: [formal.DinnerSuit, formal.EveningGown, formal.EveningTrouserSuit],
  morningDress: [
    formal.MorningSuit,
    formal.DayDressAndHat,
    formal.SkirtSuitAndHat,
  ],
  whiteTie: [formal.Tailcoat, formal.BallGown, formal.EveningSkirtAndBodice],
  allWhite: [themes.LinenSet, themes.TieredDress, everyday.Jumpsuit],
  costume: [
    themes.PirateCostume,
    themes.SorcererCostume,
    themes.SuperheroCostume,
  ],
  festiveJumpers: [
    festive.TreeJumper,
    festive.ReindeerJumper,
    festive.SnowflakeJumper,
  ],
  custom: [themes.StatementJacket, themes.StatementDress],
  '1920s': [earlyDecades.WaistcoatAndBoater, earlyDecades.FlapperDress],
  '1950s': [earlyDecades.LeatherJacketAndJeans, earlyDecades.SwingDress],
  '1960s': [earlyDecades.ModSuit, earlyDecades.ColorBlockDress],
  '1970s': [lateDecades.DiscoSuit, lateDecades.FlaredJumpsuit],
  '1980s': [lateDecades.ShellSuit, lateDecades.RuffledDress],
  '1990s': [lateDecades.FlannelAndJeans, lateDecades.SlipDressOverTShirt],
  '2000s': [lateDecades.VelourTracksuit, lateDecades.CropTopAndCargos],
};
