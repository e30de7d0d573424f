export const exports = {
  reminder: {
    group: {
      answer:
        'We’re still missing some answers. If yours is one of them, it only takes a minute.',
      payment:
        'Some payments are still pending. If you’ve already paid, please mark it so we can tick it off.',
    },
    deadline: {
      answer: 'Please answer by {{deadline}}.',
      payment: 'The next payment is due {{deadline}}.',
    },
    partyAnswer: 'We’re still missing your answers.',
    partyPayment:
      'You have {{amount}} left to pay. Your payment reference is {{reference}}.',
    overdue: '{{amount}} is past its deadline.',
    linkIntro: {
      answer: 'Answer here:',
      payment: 'See how to pay and mark it as paid here:',
    },
  },
  personalLink:
    '{{emoji}} {{title}}\nThis is your personal link. It works once, until {{time}}, so please don’t forward it:\n{{link}}',
  sheet: {
    everyone: 'Everyone',
    heading_one: '{{label}} · {{count}} person',
    heading_other: '{{label}} · {{count}} people',
    unassigned: 'Unassigned',
    noAnswer: 'No answer yet',
    prices: 'Prices',
    total: 'Total',
    moreNames: '{{names}} and {{count}} more',
    groupBy: 'Group by',
    noGrouping: 'Totals only',
    contents: 'What to include',
    questions: 'Questions',
    includePrices: 'Include prices',
    privacy: 'Names stay on this screen. The printed or shared sheet has none.',
    sharedAs: 'Shared as “{{text}}”',
    headcountOnly:
      'Add a question, such as the main course or allergies, to see more than the headcount.',
    print: 'Print',
    share: 'Share as text',
    printFailed:
      'The sheet couldn’t be printed. Try again, or share it as text.',
    emptyTitle: 'Nobody is going yet',
    emptyMessage: 'The sheet fills in as guests confirm and answer.',
  },
};
