export const help = {
  title: 'Help',
  groups: { guests: 'Going to an event', organizers: 'Organizing one' },
  topics: {
    join: {
      title: 'How do I join?',
      body: 'Open the invitation’s link, scan its QR or type its 9-character code. You don’t need an account.',
    },
    pay: {
      title: 'How do I pay?',
      body: 'Pay your host as My payments explains, then mark it as paid. An administrator validates it. No money goes through Brindalo.',
    },
    answers: {
      title: 'Can I change an answer?',
      body: 'Yes, for you and your companions, until its deadline. After that, ask an administrator.',
    },
    offline: {
      title: 'What if I have no connection?',
      body: 'Answers and payment marks wait on your device and go out when you’re back online. A limited place is yours only once it’s confirmed.',
    },
    recovery: {
      title: 'I changed or lost my phone',
      body: 'If you linked an account, sign in. If you didn’t, ask an administrator for a personal link: it gives you back your party in that event.',
    },
    guests: {
      title: 'Some guests won’t use the app',
      body: 'Add them in the organizer panel, one by one or by pasting a list. You can answer and record payments for them.',
    },
    debts: {
      title: 'Who still owes money?',
      body: 'The panel’s Summary shows it at a glance. You can remind just those people, once a day.',
    },
    administrators: {
      title: 'Can someone help me run it?',
      body: 'Make a guest an administrator in the event’s settings. They can do all that you can, except remove you or delete the event.',
    },
    code: {
      title: 'The code reached the wrong people',
      body: 'In the event’s settings, close joining or replace the code. Guests who already joined stay.',
    },
  },
};
