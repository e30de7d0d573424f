export const shell = {
  offline: 'Offline',
  notCachedTitle: 'This needs a connection',
  notCachedMessage: 'It will appear as soon as you’re back online.',
  deniedTitle: 'This event isn’t available',
  deniedMessage:
    'It was deleted, or you’re not part of it. To join, ask your host for the invitation.',
  administratorsOnlyTitle: 'For administrators only',
  administratorsOnlyMessage:
    'Ask the organizer if you need to manage this event.',
  openEvent: 'Open the event',
  goHome: 'Go to Home',
  crashTitle: 'Something went wrong',
  crashMessage:
    'This screen couldn’t be shown. Your answers and payments are safe.',
  restart: 'Restart from Home',
};
