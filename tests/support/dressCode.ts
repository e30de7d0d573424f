import { EMPTY_DETAILS } from '@/domain/dressCode/details';

export function createDressCode(details = {}, text = null) {
  return {
    dressCode: text,
    dressCodeDetails: { ...EMPTY_DETAILS, ...details },
  };
}

export function createColorRule(swatches, overrides = {}) {
  return { swatches, isRequired: false, reason: null, ...overrides };
}

export const WEDDING_DRESS_CODE = createDressCode(
  {
    formality: 'blackTie',
    wear: createColorRule(['burgundy', 'navy', 'emerald']),
    avoid: createColorRule(['white', 'ivory'], {
      isRequired: true,
      reason: 'Reserved for the couple',
    }),
    hints: ['grass', 'coldEvening'],
    inspirationUrl: 'https://example.com/board',
  },
  'Be ready to dance',
);
