import * as z from 'zod';

export const refusalSchema = z.object({
  code: z.enum([
    // Transient: the same request may succeed later.
    'network',
    'busy',
    'serverFault',
    // Access and input.
    'signInRequired',
    'notMember',
    'notAdministrator',
    'notOrganizer',
    'accessDenied',
    'invalidInput',
    'tooLarge',
    // Joining.
    'codeNotFound',
    'tooManyAttempts',
    'joiningClosed',
    'removedFromEvent',
    'peopleLimit',
    'eventLimit',
    'linkInvalid',
    'linkForGuest',
    // Events.
    'eventNotFound',
    'eventCancelled',
    'editConflict',
    'capacityBelowTaken',
    'currencyLocked',
    'reminderTooSoon',
    // Answers and places.
    'optionFull',
    'eventFull',
    'notEnoughPlaces',
    'deadlinePassed',
    'optionNotFound',
    'personNotFound',
    'adminOnlyQuestion',
    'notGoing',
    'companionLimit',
    'answerLimit',
    // Payments.
    'paymentChanged',
    'methodNotAccepted',
    'amountTooLarge',
    // Parties, roles and accounts.
    'partyNotFound',
    'partyHasAccount',
    'partyHasRole',
    'partyHasNoMember',
    'organizerRequired',
    'nameRequired',
    'mergeNotAllowed',
    // Signing in.
    'wrongCredentials',
    'emailInUse',
    'passwordRequired',
    'weakPassword',
    'accountDisabled',
    'tooManySignIns',
    'signUpQuota',
    'signInUnavailable',
    'googleFailed',
    'popupBlocked',
    'unsentCommands',
  ]),
  count: z.number().optional(),
  label: z.string().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
export type RefusalCode = Refusal['code'];
