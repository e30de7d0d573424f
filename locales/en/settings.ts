export const settings = {
  title: 'Event settings',
  removeItem: 'Remove {{label}}',
  notSet: 'Not set',
  sections: {
    title: 'The event',
    details: 'What, when and where',
    menu: 'Menu',
    dressCode: 'Dress code',
    questions: 'Questions and prices',
    howToPay: 'How to pay',
    schedule: 'Note and schedule',
    questionCount_zero: 'No questions',
    questionCount_one: '{{count}} question',
    questionCount_other: '{{count}} questions',
    pricePerPerson: '{{amount}} per person',
    hostNote: 'A note from the host',
    scheduleCount_one: '{{count}} moment',
    scheduleCount_other: '{{count}} moments',
  },
  guests: {
    title: 'Guests',
    subtitle: 'Changes here are saved straight away.',
    closeJoining: 'Close joining',
    closeJoiningDetail: 'Nobody new gets in with the code or link',
    hideGuestList: 'Hide “Who’s coming”',
    hideGuestListDetail: 'Only administrators see the names',
    companionLimit: 'Companions per guest',
    companionLimitDetail: 'Anyone already added stays',
    notSaved: 'That change wasn’t saved',
  },
  fullNames: {
    title: 'Ask for full names',
    detail: 'Each guest decides whether to share theirs',
    currentReason: 'Your reason: {{reason}}',
    explanation:
      'Guests who use a nickname will see your reason and decide whether this event’s administrators see their full name. They can take it back at any time.',
    reason: 'Why do you need them?',
    placeholder: 'The venue checks names at the door',
    submit: 'Ask the guests',
  },
  access: { title: 'Access' },
  code: {
    title: 'Replace the code',
    detail: 'If {{code}} has reached the wrong people',
    confirmTitle: 'Replace the code?',
    confirmMessage_zero:
      'The code {{code}}, its link and its QR will stop working.',
    confirmMessage_one:
      'The code {{code}}, its link and its QR will stop working. The person who has already joined stays in.',
    confirmMessage_other:
      'The code {{code}}, its link and its QR will stop working. The {{count}} people who have already joined stay in.',
    replacing: 'Replacing…',
    replaced: 'The new code is {{code}}',
    replacedMessage: 'Send it to anyone who hasn’t joined yet.',
    share: 'Share the new invitation',
  },
  invite: { title: 'Invite people', detail: 'Code, link or QR' },
  update: {
    title: 'Send an update',
    detail: 'A message to everyone',
    recipients_zero:
      'Nobody else has joined yet. Those who do will find it in their notices.',
    recipients_one: '{{count}} person will be notified.',
    recipients_other: '{{count}} people will be notified.',
    message: 'Your message',
    placeholder: 'The bus leaves at 19:30 from the main door.',
    submit: 'Send',
  },
  status: { title: 'If plans change' },
  cancel: {
    title: 'Cancel the event',
    detail: 'Nothing is deleted, and you can reactivate it',
    effect:
      'Guests won’t be able to answer or mark payments. Their answers are kept in case you reactivate it.',
    paid: 'The {{amount}} already paid stays on record; Brindalo doesn’t return money.',
    message: 'Message to the guests (optional)',
    placeholder: 'We’re sorry. We’ll look for a new date.',
    bannerTitle: 'This event is cancelled',
    bannerMessage: 'Guests can see it, but can’t answer.',
  },
  reactivate: {
    title: 'Reactivate the event',
    effect:
      'Guests can answer again, with their earlier answers and payments as they were.',
    placeholder: 'Good news: it’s back on!',
  },
  delete: {
    title: 'Delete the event',
    detail: 'For everyone, and for good',
    confirmTitle: 'Delete “{{title}}”?',
    people_one:
      'This erases the event, its code and the answers of {{count}} person.',
    people_other:
      'This erases the event, its code and the answers of {{count}} people.',
    paid: 'The record of {{amount}} already paid goes too.',
    pdf: 'The PDF menu is deleted.',
    warning:
      'Nobody is notified and it can’t be undone. To tell your guests, cancel the event first.',
    confirm: 'Delete for good',
    keep: 'Keep the event',
    deleting: 'Deleting…',
    deleted: 'Event deleted',
  },
  administrators: {
    title: 'Administrators',
    detail: 'Who helps you run this event',
    explanation:
      'Administrators edit the event, see everyone’s answers and validate payments. Only the organizer can delete the event.',
    you: 'You',
    addTitle: 'Add an administrator',
    search: 'Search guests',
    promote: 'Promote',
    promoteLabel: 'Make {{name}} an administrator',
    promoteTitle: 'Make {{name}} an administrator?',
    promoteMessage:
      'They will see everyone’s answers, payments and shared contacts, and can edit or cancel the event.',
    promoteConfirm: 'Make administrator',
    promoted: '{{name}} is now an administrator',
    demoteLabel: 'Remove {{name}} as administrator',
    demoteTitle: 'Remove {{name}} as administrator?',
    demoteMessage:
      'They lose the panel and the settings at once, and stay as a guest with their answers and payments.',
    demoteSelfTitle: 'Stop being an administrator?',
    demoteSelfMessage:
      'You lose the panel and the settings at once, and stay as a guest. Only another administrator can give you the role back.',
    demoteConfirm: 'Remove the role',
    demoted: '{{name}} is no longer an administrator',
    emptyTitle: 'Nobody to promote yet',
    emptyMessage: 'A guest can become an administrator once they have joined.',
    noMatchTitle: 'Nobody by that name',
    noMatchMessage:
      'Check the spelling. Only guests who have joined appear here.',
  },
  howToPay: {
    methods: 'Ways to pay',
    explanation:
      'Brindalo only keeps the record: guests pay you directly. Only people in the event see these details.',
    collector: 'Who collects',
    collectorPlaceholder: 'Name or account holder',
    note: 'Instructions (optional)',
    destinations: {
      bizum: 'Bizum number',
      transfer: 'IBAN',
      link: 'Link to pay',
    },
  },
  schedule: {
    item: 'Moment {{number}}',
    time: 'Time',
    label: 'What happens',
    labelPlaceholder: 'Welcome drinks',
    location: 'Where (optional)',
    locationPlaceholder: 'On the terrace',
    add: 'Add a moment',
    empty:
      'Tell guests what happens when: the ceremony, dinner, the last bus home.',
  },
  groupChat: {
    title: 'Tell the group chat',
    explanation:
      'The notice has gone out. Guests who use Brindalo in a browser get no notification, so here is a message for them.',
    link: 'All the details: {{link}}',
    share: 'Share the message',
    copy: 'Copy the message',
  },
};
