export const WIZARD_STEPS = [
  'template',
  'details',
  'menu',
  'dressCode',
  'questions',
] as const;

export type WizardStep = (typeof WIZARD_STEPS)[number];

export const EDIT_SECTIONS = [
  'details',
  'menu',
  'dressCode',
  'questions',
  'howToPay',
  'schedule',
] as const;

export type EditSection = (typeof EDIT_SECTIONS)[number];
