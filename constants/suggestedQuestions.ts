import type { TemplateKey } from '@/constants/templateKeys';

/** Each key names texts in `templates.questions`; each option, one in `templates.options`. */
export const SUGGESTED_QUESTIONS = {
  allergies: { kind: 'text', options: [] },
  diet: {
    kind: 'single',
    options: ['standardMenu', 'vegetarian', 'vegan', 'glutenFree', 'halal'],
  },
  drinks: {
    kind: 'multiple',
    options: ['wine', 'beer', 'softDrinks', 'water'],
  },
  bus: { kind: 'multiple', options: ['busOutbound', 'busReturn'] },
  carpool: {
    kind: 'single',
    options: ['ownTransport', 'offersSeats', 'needsSeat'],
  },
  afterParty: { kind: 'single', options: ['accept', 'maybe', 'decline'] },
  gift: { kind: 'single', options: ['accept', 'decline'] },
  song: { kind: 'text', options: [] },
  cardMessage: { kind: 'text', options: [] },
  memory: { kind: 'text', options: [] },
  speech: { kind: 'single', options: ['accept', 'decline'] },
  costume: { kind: 'text', options: [] },
  contest: { kind: 'single', options: ['soloEntry', 'groupEntry', 'decline'] },
  weddingParts: {
    kind: 'multiple',
    options: ['ceremony', 'banquet', 'eveningParty'],
  },
  potluck: {
    kind: 'multiple',
    options: ['snacks', 'mainDish', 'dessert', 'drinks', 'supplies'],
  },
} as const;

export type SuggestedQuestionKey = keyof typeof SUGGESTED_QUESTIONS;

/** None names a dish, price or capacity, so a template can be published unedited. */
export const TEMPLATE_QUESTIONS: Record<
  TemplateKey,
  readonly SuggestedQuestionKey[]
> = {
  dinner: ['allergies'],
  companyLunch: ['diet', 'allergies', 'carpool'],
  companyDinner: ['diet', 'allergies', 'afterParty'],
  birthday: ['drinks', 'allergies', 'song'],
  farewell: ['gift', 'cardMessage', 'allergies'],
  costumeParty: ['costume', 'contest', 'song'],
  retirement: ['gift', 'speech', 'memory', 'allergies'],
  wedding: ['weddingParts', 'diet', 'allergies', 'song'],
  friends: ['potluck', 'allergies'],
  blank: [],
};

/** Offered for every template. */
export const GENERAL_QUESTIONS: readonly SuggestedQuestionKey[] = [
  'allergies',
  'diet',
  'bus',
  'gift',
  'song',
];
