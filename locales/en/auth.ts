export const auth = {
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  forgotPassword: 'Forgot your password?',
  or: 'or',
  google: 'Continue with Google',
  privacyLink: 'How we treat your data',
  modeLabel: 'Account',
  modes: { signIn: 'I have an account', signUp: 'I’m new' },
  signIn: {
    title: 'Welcome back',
    message: 'Sign in to find your events here.',
    submit: 'Sign in',
  },
  signUp: {
    title: 'Create your account',
    message: 'Your events, on any phone or browser.',
    submit: 'Create account',
  },
  link: {
    title: 'Keep your events safe',
    message:
      'Link an account, and your events, answers and payments follow you to any device.',
    submit: 'Link account',
  },
  merge: {
    title: 'Welcome back',
    message:
      'Sign in, and the events, answers and payments on this device move to your account.',
    submit: 'Sign in',
  },
  outcomes: {
    linked: 'Account linked. Your events are safe.',
    merged: 'Signed in. Your events are now in this account.',
  },
  linkBanner: {
    title: 'Your access is only on this device',
    message:
      'If you uninstall the app or clear your browser before linking an account, you lose access to your events.',
    action: 'Link an account',
  },
  reset: {
    title: 'Reset your password',
    message:
      'Enter your account’s email and we’ll send you a link to choose a new one.',
    submit: 'Send the link',
    sentTitle: 'Check your email',
    sentMessage:
      'If {{email}} has an account, the link is on its way. Look in your spam folder too.',
    backToSignIn: 'Back to sign in',
    changeEmail: 'Use another email',
  },
};
