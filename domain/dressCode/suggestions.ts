import type { TFunction } from 'i18next';
import type { TemplateKey } from '@/constants/templateKeys';
import { EMPTY_DETAILS, updateDetails } from '@/domain/dressCode/details';
import { listHeadlines } from '@/domain/dressCode/headlines';
import {
  getDayPeriod,
  startsInDecember,
  type EventStart,
} from '@/domain/dressCode/startTime';
import { formatColorRule, isSameDressCode } from '@/domain/dressCode/summary';
import { joinDetails } from '@/domain/text/joinDetails';
import type {
  ColorRule,
  DressCodeDetails,
  DressCodeFields,
} from '@/schemas/dressCode';

const SUGGESTION_COUNT = 3;
const FESTIVE_TEMPLATES: TemplateKey[] = [
  'dinner',
  'companyLunch',
  'companyDinner',
  'friends',
];

type DressCodeSuggestion = Partial<
  Pick<DressCodeDetails, 'formality' | 'theme' | 'avoid'>
>;

function listWeddingSuggestions(
  isEvening: boolean,
  t: TFunction,
): DressCodeSuggestion[] {
  const avoid: ColorRule = {
    swatches: ['white', 'ivory'],
    isRequired: true,
    reason: t('dressCode.reservedForCouple'),
  };
  return [
    { formality: isEvening ? 'blackTieOptional' : 'loungeSuit', avoid },
    { formality: 'cocktail', avoid },
    { formality: isEvening ? 'blackTie' : 'morningDress', avoid },
  ];
}

function listTemplateSuggestions(
  templateKey: TemplateKey,
  isEvening: boolean,
  t: TFunction,
): DressCodeSuggestion[] {
  switch (templateKey) {
    case 'wedding':
      return listWeddingSuggestions(isEvening, t);
    case 'costumeParty':
      return [
        { theme: { kind: 'costume', subject: null } },
        { theme: { kind: 'decade', decade: '1980s' } },
        { theme: { kind: 'decade', decade: '1920s' } },
      ];
    case 'companyLunch':
    case 'companyDinner':
    case 'retirement':
      return [
        { formality: 'smartCasual' },
        { formality: isEvening ? 'cocktail' : 'casual' },
        { formality: 'loungeSuit' },
      ];
    case 'birthday':
      return [
        { formality: isEvening ? 'cocktail' : 'casual' },
        { theme: { kind: 'allWhite' } },
        { formality: 'smartCasual' },
      ];
    case 'farewell':
    case 'friends':
      return [
        { formality: 'casual' },
        { formality: 'smartCasual' },
        { theme: { kind: 'allWhite' } },
      ];
    case 'dinner':
    case 'blank':
      return [
        { formality: 'smartCasual' },
        { formality: isEvening ? 'cocktail' : 'casual' },
      ];
  }
}

/** Returns up to three dress codes that suit the template and start time, best first. */
export function suggestDressCodes(
  templateKey: TemplateKey,
  start: EventStart,
  t: TFunction,
): DressCodeSuggestion[] {
  const suggestions = listTemplateSuggestions(
    templateKey,
    getDayPeriod(start) === 'evening',
    t,
  );
  if (FESTIVE_TEMPLATES.includes(templateKey) && startsInDecember(start)) {
    suggestions.unshift({ theme: { kind: 'festiveJumpers' } });
  }
  return suggestions.slice(0, SUGGESTION_COUNT);
}

function hasTypedText(theme: DressCodeDetails['theme']): boolean {
  return (
    theme?.kind === 'custom' ||
    (theme?.kind === 'costume' && theme.subject !== null)
  );
}

/** Replaces the level and theme, but keeps the host's own colors and everything that they typed. */
export function applySuggestion(
  fields: DressCodeFields,
  suggestion: DressCodeSuggestion,
): DressCodeFields {
  const { theme, avoid } = fields.dressCodeDetails ?? EMPTY_DETAILS;
  const hasAvoidRule = avoid.swatches.length > 0 || avoid.reason !== null;
  return updateDetails(fields, {
    formality: suggestion.formality ?? null,
    theme: hasTypedText(theme) ? theme : (suggestion.theme ?? null),
    avoid: hasAvoidRule ? avoid : (suggestion.avoid ?? avoid),
  });
}

export function describeSuggestion(
  suggestion: DressCodeSuggestion,
  t: TFunction,
): string {
  const details = { ...EMPTY_DETAILS, ...suggestion };
  const names = listHeadlines(details, t).map(({ name }) => name);
  return joinDetails([...names, formatColorRule('avoid', details.avoid, t)]);
}

/** False when `suggestion` is a theme and the host has typed their own. */
export function canApplySuggestion(
  fields: DressCodeFields,
  suggestion: DressCodeSuggestion,
): boolean {
  const { theme } = fields.dressCodeDetails ?? EMPTY_DETAILS;
  return suggestion.theme === undefined || !hasTypedText(theme);
}

export function isSuggestionApplied(
  fields: DressCodeFields,
  suggestion: DressCodeSuggestion,
): boolean {
  return (
    canApplySuggestion(fields, suggestion) &&
    isSameDressCode(fields, applySuggestion(fields, suggestion))
  );
}
