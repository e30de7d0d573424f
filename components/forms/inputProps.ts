export const EMAIL_INPUT_PROPS = {
  icon: 'mail',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
