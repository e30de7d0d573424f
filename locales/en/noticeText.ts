export const noticeText = {
  titles: {
    message: 'New message',
    severalChanges: 'The event has changed',
    time: 'The date or time has changed',
    venue: 'The venue has changed',
    menu: 'The menu has changed',
    dressCode: 'The dress code has changed',
    paymentInstructions: '“How to pay” has changed',
    fullNameRequest: 'The administrators ask for your full name',
    cancelled: 'The event is cancelled',
    reactivated: 'The event is back on',
    chooseAgain: 'Please choose again',
    priceChanged: 'A price has changed',
    paymentRejected: 'Your payment of {{amount}} was not accepted',
    accountDeleted: 'A guest deleted their account',
  },
  topics: {
    time: 'When',
    venue: 'Where',
    menu: 'Menu',
    total: 'Your party’s total',
  },
  transition: {
    changed: '{{topic}}: {{before}} → {{after}}',
    added: '{{topic}}: {{after}} (new)',
    removed: '{{topic}}: {{before}} (removed)',
    updated: '{{topic}}: updated',
  },
  menuTypes: { pdf: 'a PDF', link: 'a link' },
  paymentInstructions: 'Check the payment details before you pay.',
  fullNameRequest:
    'You decide whether the administrators see your full name. Their reason: {{reason}}',
  reminder: {
    answer: 'Reminder: your answers are missing',
    payment: 'Reminder: you have a payment pending',
  },
  placeGranted: {
    title: 'A place came free for you',
    companion: 'A place came free for {{name}}',
    event: 'Off the waiting list and going.',
    option: 'Off the waiting list for “{{label}}”.',
  },
  chooseAgain: 'Your choice for “{{prompt}}” is no longer available.',
  roleChanged: {
    organizer: 'You are now the organizer',
    admin: 'You are now an administrator',
    guest: 'You are no longer an administrator',
  },
  accountDeleted:
    'Their validated payments, {{amount}} in all, are no longer in the totals.',
};
