export const wizard = {
  titles: {
    template: 'What’s the occasion?',
    details: 'What, when and where',
    menu: 'Menu',
    dressCode: 'Dress code',
    questions: 'Questions and prices',
    howToPay: 'How to pay',
    schedule: 'Note and schedule',
  },
  templateIntro:
    'Each comes with its own cover and a few useful questions. You can change the rest.',
  selectedTemplate: '{{name}} (selected)',
  optionalStep: 'You can skip this step',
  publish: 'Publish',
  publishOffline:
    'Publishing needs a connection. Your draft is saved on this device.',
  publishedByOther:
    'This draft was already published from another account. Sign in to that account, or start over.',
  uploadUnfinished:
    'The PDF isn’t uploaded yet. Wait for it, retry or dismiss the error to go on.',
  signedOut: {
    title: 'Publishing without an account',
  },
  draft: {
    resumed: 'We kept your draft, just as you left it.',
    saveFailed:
      'Your draft couldn’t be saved on this device. Keep the app open until you publish.',
    startOver: 'Start over',
    startOverTitle: 'Start over?',
    startOverMessage:
      'This deletes the draft and everything you’ve typed in it.',
    startOverConfirm: 'Delete draft',
  },
  details: {
    title: 'Title',
    emoji: 'Emoji',
    start: 'Starts',
    noDate: 'No date yet',
    end: 'Ends (optional)',
    moreTimeOptions: 'End time and time zone',
    venue: 'Where',
    hostHint: 'Guests see this name on the invitation.',
  },
  timeZone: {
    label: 'Time zone',
    hint: 'Times and deadlines stay as you typed them: 21:00 is still 21:00 in the new zone.',
    search: 'Search by city or country',
    noResults: 'No time zone matches. Try the country or its capital.',
  },
  edit: {
    save: 'Save changes',
    hostNote: 'A note for your guests',
    hostNotePlaceholder: 'Parking, gifts, children… anything they’d ask you.',
    schedule: 'Schedule',
    discardTitle: 'Discard your changes?',
    discardMessage:
      'You haven’t saved them, so guests still see the event as it was.',
  },
  conflict: {
    title: 'Someone else edited this too',
    message:
      'Another administrator saved a change while you were editing. What you typed is still here.',
    fields: {
      title: 'They changed the title',
      emoji: 'They changed the emoji',
      startsAt: 'They changed the date and time',
      venueName: 'They changed the venue',
      menuType: 'They changed the menu',
      dressCode: 'They changed the dress code',
      questions: 'They changed the questions or prices',
      paymentInstructions: 'They changed how to pay',
      hostNote: 'They changed the note',
      schedule: 'They changed the schedule',
    },
    consequence:
      'Keeping yours replaces their change. Taking theirs drops only your edits to that part.',
    keepMine: 'Keep mine and save',
    takeTheirs: 'Take theirs',
  },
  impact: {
    title: 'This affects your guests',
    unanswered_one:
      '{{count}} person loses an answer and will be asked to choose again.',
    unanswered_other:
      '{{count}} people lose an answer and will be asked to choose again.',
    owedIncrease: 'Some guests will owe more: {{amount}} in all.',
    owedDecrease: 'Some guests will owe less: {{amount}} in all.',
    refund:
      '{{amount}} already paid will be flagged for you to return or keep.',
    partyUnanswered: 'Must choose again: {{names}}',
    partyOwed: 'Will owe {{after}} instead of {{before}}',
    partyRefund: '{{amount}} to be returned',
    moreParties_one: 'And {{count}} more guest',
    moreParties_other: 'And {{count}} more guests',
    confirm: 'Save and apply',
  },
};
