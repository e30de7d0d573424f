export const invitation = {
  title: 'Your invitation',
  invitedBy: '{{hostName}} invites you',
  price: '{{amount}} per person',
  dressCode: 'Dress code: {{summary}}',
  phases: {
    open: 'Active',
    closed: 'Closed',
    over: 'Ended',
    cancelled: 'Cancelled',
  },
  states: {
    full: {
      title: 'All places are taken',
      message:
        'Freed places go to the waiting list, in order. You pay nothing until you get one.',
    },
    repliesClosed: {
      title: 'The date to reply has passed',
      message:
        'You can still follow the event. Ask your host if there is room for you.',
    },
    joiningClosed: {
      title: 'Joining is closed',
      message:
        'This event isn’t taking new guests. Ask your host for a personal link.',
    },
    over: {
      title: 'This event has ended',
      message: 'You can still join to see its details.',
    },
    cancelled: {
      title: 'This event is cancelled',
      message:
        'Keep the invitation: it will work again if your host brings the event back.',
    },
  },
};
