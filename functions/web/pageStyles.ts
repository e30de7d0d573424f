import { GARLAND_TILE } from '@/constants/covers';
import { UNMEASURED_COVER_SIZE } from '@/constants/invitationPage';
import {
  darkTheme,
  fixedColors,
  lightTheme,
  radii,
  sizes,
  spacing,
  type Theme,
} from '@/constants/theme';
import { systemFontWeights, textVariants } from '@/constants/typography';

/** react-native-web's `System` font, which the app uses until Inter has loaded. */
const SYSTEM_FONTS =
  '-apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,Helvetica,Arial,sans-serif';

function renderThemeRules({ colors, gradient, shadows, tones }: Theme): string {
  const toneRules = Object.entries(tones).map(
    ([tone, { background, foreground }]) =>
      `.tone-${tone}{background:${background};color:${foreground}}`,
  );
  return `
body{margin:0;background:${colors.background}}
.page{--text:${colors.text};--track:${colors.track};background:linear-gradient(${gradient.join()})}
.card{background:${colors.surface};border:1px solid ${colors.border};box-shadow:${shadows.card}}
input.field{background:${colors.surface};border:1px solid ${colors.controlBorder}}
.primary{background:${colors.primary};color:${colors.onPrimary}}
${toneRules.join('')}`;
}

const textRules = Object.entries(textVariants).map(([variant, metrics]) => {
  const { weight, fontSize, lineHeight } = metrics;
  const letterSpacing = 'letterSpacing' in metrics ? metrics.letterSpacing : 0;
  return `.text-${variant}{font-weight:${systemFontWeights[weight]};font-size:${fontSize}px;line-height:${lineHeight}px;letter-spacing:${letterSpacing}px}`;
});

/** Mirrors the Join screen's layout; tests/e2e/invitationPage.spec.ts compares the two. */
export const PAGE_STYLES = `
${renderThemeRules(lightTheme)}
@media (prefers-color-scheme:dark){${renderThemeRules(darkTheme)}}
${textRules.join('')}
.page{display:flex;flex:1;flex-direction:column;min-width:0;color:var(--text);font-family:${SYSTEM_FONTS};overflow-wrap:anywhere;-webkit-text-size-adjust:100%}
.page *{box-sizing:border-box;margin:0}
.page strong{font-weight:${systemFontWeights.semibold}}
.page .column{width:100%;max-width:${sizes.column}px;margin:0 auto;padding:${spacing.md}px ${sizes.screenPadding}px}
.page header.column{padding-block:${spacing.sm}px}
.page footer{border-top:1px solid var(--track)}
.scroll{flex:1;overflow-y:auto}
.stack{display:flex;flex-direction:column;gap:${spacing.md}px}
.row{display:flex;align-items:center;gap:${spacing.md}px}
.content{gap:${spacing.xl}px}
.actions,.card{gap:${spacing.sm}px}
.card,.banner{padding:${spacing.md}px;border-radius:${radii.card}px}
.banner{gap:${spacing.xxs}px;padding-left:38px}
.banner p{color:var(--text);font-weight:${systemFontWeights.regular}}
.back{display:grid;place-items:center;width:${sizes.touchTarget}px;height:${sizes.touchTarget}px;border-radius:50%}
.chip{flex:none;width:30px;height:30px;border-radius:32%}
.cover{position:relative;isolation:isolate;align-items:center;gap:${spacing.xs}px;padding:${GARLAND_TILE.height}px ${spacing.xl}px ${spacing.xxl}px;border-radius:${radii.hero}px;overflow:hidden;color:${fixedColors.white};text-align:center}
.cover svg{position:absolute;z-index:-1;top:0;left:calc(50% - ${UNMEASURED_COVER_SIZE.width / 2}px);width:${UNMEASURED_COVER_SIZE.width}px}
.cover rect{display:none}
.cover .medallion{display:grid;place-items:center;width:84px;height:84px;margin-bottom:${spacing.md}px;border-radius:50%;background:${fixedColors.coverMedallion};box-shadow:0 0 0 6px ${fixedColors.coverOutline};color:${fixedColors.ink};font-size:43.68px}
.badge{padding:${spacing.xs}px ${spacing.sm}px;border-radius:${radii.md}px;background:${fixedColors.coverChip}}
.button{display:grid;place-items:center;min-height:${sizes.control}px;border-radius:${radii.pill}px;border:0;font:inherit;font-weight:${systemFontWeights.semibold}}
.button:active{opacity:.8}
.row .button{flex:1;min-height:${sizes.touchTarget}px}
.field{height:${sizes.control}px;padding:0 ${spacing.md}px;color:inherit;font:inherit;border-radius:${radii.md}px}
.skeleton{background:var(--track)}
@media (prefers-reduced-motion:no-preference){.skeleton{animation:page-pulse .8s infinite alternate}}
@keyframes page-pulse{to{opacity:.5}}`;
