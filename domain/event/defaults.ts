import { DEFAULT_CURRENCY } from '@/constants/currencies';
import { LIMITS } from '@/constants/limits';
import { TEMPLATE_EMOJI } from '@/constants/templateKeys';
import type { EventContent } from '@/schemas/event';
import type { Option, OptionTerms, Question } from '@/schemas/question';

type Fields<Entity, RequiredKey extends keyof Entity> = Partial<Entity> &
  Pick<Entity, RequiredKey>;

const EMPTY_TERMS: OptionTerms = {
  capacity: null,
  priceCents: null,
  methods: [],
  payDeadline: null,
  depositCents: null,
  depositDeadline: null,
};

export const EMPTY_ATTENDANCE: EventContent['attendance'] = {
  ...EMPTY_TERMS,
  deadline: null,
};

export function createOption(fields: Fields<Option, 'id' | 'label'>): Option {
  return { ...EMPTY_TERMS, swatch: null, ...fields };
}

export function createQuestion(
  fields: Fields<Question, 'id' | 'prompt'>,
): Question {
  return {
    kind: 'single',
    required: false,
    deadline: null,
    isAdminOnly: false,
    options: [],
    ...fields,
  };
}

export function createEventContent(
  fields: Fields<
    EventContent,
    'templateKey' | 'title' | 'startsAt' | 'timeZone'
  >,
): EventContent {
  return {
    emoji: TEMPLATE_EMOJI[fields.templateKey],
    endsAt: null,
    venueName: null,
    address: null,
    lat: null,
    lng: null,
    mapsUrl: null,
    menuType: 'none',
    dishes: [],
    menuPdfKey: null,
    menuUrl: null,
    dressCode: null,
    dressCodeDetails: null,
    hostNote: null,
    schedule: [],
    currency: DEFAULT_CURRENCY,
    attendance: EMPTY_ATTENDANCE,
    questions: [],
    paymentInstructions: [],
    companionLimit: LIMITS.defaultCompanionsPerParty,
    isGuestListHidden: fields.templateKey === 'wedding',
    isJoiningOpen: true,
    fullNameRequest: null,
    ...fields,
  };
}
