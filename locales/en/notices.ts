export const notices = {
  title: 'Notices',
  unread: 'New',
  unreadCount_one: '{{count}} new notice',
  unreadCount_other: '{{count}} new notices',
  markRead: 'Mark as read',
  seeAll: 'All notices',
  author: {
    self: 'from you',
    named: 'from {{name}}',
    unknown: 'an administrator',
  },
  emptyTitle: 'You’re all caught up',
  emptyMessage:
    'When a date, venue, menu or dress code changes, or an administrator sends a message, you’ll find it here.',
  emptyAction: 'See my events',
  channelName: 'Event notices and reminders',
  reminders: {
    answer: 'You still have questions to answer. They close {{deadline}}.',
    payment: 'You have {{amount}} to pay, due {{deadline}}.',
  },
};
