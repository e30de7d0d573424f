export const TEMPLATE_KEYS = [
  'dinner',
  'companyLunch',
  'companyDinner',
  'birthday',
  'farewell',
  'costumeParty',
  'retirement',
  'wedding',
  'friends',
  'blank',
] as const;

export type TemplateKey = (typeof TEMPLATE_KEYS)[number];

export const TEMPLATE_EMOJI: Record<TemplateKey, string> = {
  dinner: '🍷',
  companyLunch: '🥗',
  companyDinner: '🥂',
  birthday: '🎂',
  farewell: '✈️',
  costumeParty: '🎭',
  retirement: '🌴',
  wedding: '💍',
  friends: '🍕',
  blank: '🎉',
};
