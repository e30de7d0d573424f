export const refusals = {
  network:
    'This needs a connection. Nothing is lost: try again when you’re back online.',
  busy: 'Brindalo is busy right now. Try again in a moment.',
  serverFault: 'Something went wrong on our side. Please try again.',
  signInRequired: 'Your session has ended. Sign in again to continue.',
  notMember: 'You’re no longer part of this event.',
  notAdministrator: 'Only an administrator can do that.',
  notOrganizer: 'Only the organizer can do that.',
  accessDenied: 'You no longer have access to this.',
  invalidInput: 'Some of the details aren’t valid. Check them and try again.',
  tooLarge:
    'That’s more than Brindalo can store. Shorten or remove something and try again.',
  codeNotFound:
    'No event has that code. Check it, or ask your host for a new invitation.',
  tooManyAttempts:
    'Too many wrong codes. Check the invitation and try again in a few minutes.',
  joiningClosed:
    'This event isn’t taking new guests. Ask your host for a personal link.',
  removedFromEvent:
    'An administrator removed you from this event, so you can’t join it again.',
  peopleLimit: 'An event can have up to {{count}} people.',
  eventLimit: 'An account can hold up to {{count}} events.',
  linkInvalid:
    'This personal link has expired or was already used. Ask your host for a new one.',
  linkForGuest:
    'This link is for your guest. Send it to them instead of opening it yourself.',
  eventNotFound: 'This event no longer exists.',
  eventCancelled: 'This event is cancelled.',
  editConflict: 'Another administrator changed this while you were editing.',
  capacityBelowTaken:
    '“{{label}}” already has {{count}} places taken, so its limit can’t be lower.',
  currencyLocked: 'The currency can’t change once a payment has been marked.',
  reminderTooSoon: 'This reminder already went out in the last 24 hours.',
  optionFull: 'That option just filled up',
  eventFull: 'The event is full',
  notEnoughPlaces_one: 'Only {{count}} place is left, so nobody was changed.',
  notEnoughPlaces_other:
    'Only {{count}} places are left, so nobody was changed.',
  deadlinePassed: 'The deadline has passed. Ask an administrator to change it.',
  optionNotFound: 'That option is no longer available. Please choose again.',
  personNotFound: 'That person is no longer in the party.',
  adminOnlyQuestion: 'The administrators decide this one.',
  notGoing: 'Only someone who is going can wait for a place.',
  companionLimit_zero: 'This event doesn’t allow companions.',
  companionLimit_one: 'A guest can bring {{count}} companion.',
  companionLimit_other: 'A guest can bring up to {{count}} companions.',
  answerLimit: 'A party can have up to {{count}} answers.',
  paymentChanged:
    'That payment has changed. Check its amount and state, then try again.',
  methodNotAccepted:
    '“{{label}}” can’t be paid that way. Choose another method.',
  amountTooLarge: 'That’s more than the amount due.',
  partyNotFound: 'That guest is no longer in the event.',
  partyHasAccount:
    'This guest has an account, so their party can’t be handed to anyone else. They can sign in to get it back.',
  partyHasRole:
    'An administrator’s party can’t be handed to anyone else. Remove their role first.',
  partyHasNoMember:
    'This guest hasn’t joined yet. Send them a personal link first.',
  organizerRequired: 'The organizer can’t leave or be removed.',
  nameRequired:
    'Keep a full name or a nickname, so that others know who you are.',
  mergeNotAllowed:
    'We couldn’t confirm both accounts. Sign in again and retry.',
  wrongCredentials: 'That email and password don’t match.',
  emailInUse:
    'That email already has an account. Enter its password, or continue with Google if that’s how you made it.',
  passwordRequired:
    'That email already has an account with a password. Sign in with your email instead.',
  weakPassword: 'That password is too easy to guess. Choose a longer one.',
  accountDisabled: 'This account has been disabled.',
  tooManySignIns: 'Too many attempts. Wait a few minutes and try again.',
  signUpQuota:
    'Too many people have just signed up from this network. Switch to mobile data, or try again in an hour.',
  signInUnavailable:
    'This way of signing in isn’t available right now. Try another, or try again later.',
  googleFailed: 'Google couldn’t sign you in. Try again, or use your email.',
  popupBlocked:
    'Your browser blocked Google’s window. Allow pop-ups for this site and try again.',
  unsentCommands:
    'Some of your answers or payments haven’t been sent yet. Check your connection and your events, then try again.',
};
