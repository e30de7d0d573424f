export const ledger = {
  going: 'Attendance',
  parts: {
    full: '{{label}}',
    deposit: '{{label}} (deposit)',
    balance: '{{label}} (the rest)',
  },
  methods: {
    cash: 'Cash',
    card: 'Card',
    bizum: 'Bizum',
    transfer: 'Bank transfer',
    link: 'Payment link',
    other: 'Other',
  },
  statuses: {
    pending: 'Pending',
    declared: 'Declared',
    validated: 'Validated',
    rejected: 'Rejected',
    waived: 'Waived',
    returned: 'Returned',
  },
  attending: {
    yes: 'Going',
    unknown: 'Not sure',
    no: 'Not going',
    waiting: 'Waiting list',
  },
  roles: { organizer: 'Organizer', admin: 'Administrator', guest: 'Guest' },
};
