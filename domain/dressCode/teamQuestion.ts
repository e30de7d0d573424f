import type { TFunction } from 'i18next';
import { PALETTES, SWATCH_KEYS } from '@/constants/dressCodeColors';
import type { TemplateKey } from '@/constants/templateKeys';
import { normalizeDressCode } from '@/domain/dressCode/details';
import type { DressCodeFields, SwatchKey } from '@/schemas/dressCode';

const MIN_TEAM_COUNT = 2;
const DEFAULT_TEAM_COUNT = 4;
export const DEFAULT_TEAM_CAPACITY = 10;

export type TeamQuestion = {
  prompt: string;
  options: { label: string; swatch: SwatchKey | null; capacity: number }[];
};

function selectTeamSwatches(fields: DressCodeFields): SwatchKey[] {
  const { wear, avoid } = normalizeDressCode(fields);
  const isAllowed = (swatch: SwatchKey) => !avoid.swatches.includes(swatch);
  const hostSwatches = wear.swatches.filter(isAllowed);
  if (hostSwatches.length >= MIN_TEAM_COUNT) return hostSwatches;

  const candidates = new Set<SwatchKey>([
    ...hostSwatches,
    ...PALETTES.teams,
    'orange',
    'purple',
    ...SWATCH_KEYS,
  ]);
  return [...candidates].filter(isAllowed).slice(0, DEFAULT_TEAM_COUNT);
}

/** Teams suit a costume party, or several colors to wear anywhere but at a wedding. */
export function canOfferTeams(
  fields: DressCodeFields,
  templateKey: TemplateKey,
): boolean {
  const { theme, wear } = normalizeDressCode(fields);
  return (
    templateKey === 'costumeParty' ||
    theme?.kind === 'costume' ||
    (templateKey !== 'wedding' && wear.swatches.length >= MIN_TEAM_COUNT)
  );
}

/** Builds one option per color to wear, or four default teams. An avoided color is never a team. */
export function buildTeamQuestion(
  fields: DressCodeFields,
  t: TFunction,
): TeamQuestion {
  return {
    prompt: t('dressCode.teams.prompt'),
    options: selectTeamSwatches(fields).map((swatch) => ({
      label: t(`dressCode.swatches.${swatch}`),
      swatch,
      capacity: DEFAULT_TEAM_CAPACITY,
    })),
  };
}
