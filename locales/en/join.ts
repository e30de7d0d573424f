export const join = {
  title: 'Join an event',
  codeTitle: 'Got an invitation?',
  codeMessage:
    'Type its code, or paste the link or the whole message. You don’t need an account.',
  codeLabel: 'Invitation code or link',
  codePlaceholder: 'A2B 3C4 D5E',
  codeInvalid:
    'A code has 9 letters and digits, and never 0, O, 1, I or L. Check it against the invitation.',
  findEvent: 'Find the event',
  otherCode: 'Use another code',
  nameLabel: 'What should we call you?',
  namePlaceholder: 'Your name',
  nicknamePlaceholder: 'Your nickname',
  isNickname: 'This is a nickname',
  eventNickname: 'Nickname for this event',
  seenByGuests: 'Seen by the administrators and, if you go, by other guests.',
  seenByAdministrators: 'Only the administrators see this name.',
  replies: {
    yes: 'Join, I’m going',
    unknown: 'Not sure',
    no: 'Not going',
    waiting: 'Join the waiting list',
  },
  pricedReply: '{{label}} · {{price}}',
  follow: 'Join without a place',
  signIn: 'Have an account? Sign in',
  claim: {
    party_zero: 'For {{name}}',
    party_one: 'For {{name}} and {{count}} companion',
    party_other: 'For {{name}} and {{count}} companions',
    message:
      'Accept only if this is you. The link works once, and holds your answers and payments.',
    mergeMessage:
      'You’re already in this event. Accepting merges this invitation into yours and keeps its payments.',
    submit: 'Accept the invitation',
    failedTitle: 'This link didn’t open',
  },
  scan: {
    title: 'Scan a QR code',
    subtitle: 'From a card or another phone',
    instruction: 'Point the camera at the invitation’s QR code.',
    foreignCode: 'That QR code isn’t a Brindalo invitation.',
    typeCode: 'Type the code instead',
    deniedTitle: 'The camera is off',
    deniedMessage: 'Allow Brindalo to use the camera, or type the code below.',
    blockedMessage:
      'Allow the camera for Brindalo in Settings, or type the code below.',
    unavailableMessage: 'The camera couldn’t start. Type the code below.',
    openSettings: 'Open Settings',
    retry: 'Try the camera again',
  },
};
