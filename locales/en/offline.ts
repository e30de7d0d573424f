export const offline = {
  waiting: 'Waiting to send',
  sending: 'Sending…',
  unconfirmed: 'Not confirmed yet',
  refusedTitle: 'Not saved: {{subject}}',
  parkedTitle: 'Not sent: {{subject}}',
  unsavedText: 'You wrote: “{{text}}”',
  companion: 'Companion',
};
