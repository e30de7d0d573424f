export const EMAIL_INPUT_PROPS = {
  icon: 'mail',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const FULL_NAME_INPUT_PROPS = {
  icon: 'user',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

export const NICKNAME_INPUT_PROPS = {
  icon: 'smile',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

/** For another person's name, which must not be autofilled with the user's. */
export const OTHER_NAME_INPUT_PROPS = {
  autoComplete: 'off',
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;
