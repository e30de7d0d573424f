import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import type { RootStackParams } from '@/types/routes';

/** app.config.ts registers a second scheme, which only Google's redirect uses. */
const LINK_SCHEME = 'brindalo';

export const ROUTE_PATHS: Required<PathConfigMap<RootStackParams>> = {
  Start: {
    path: '',
    screens: { Home: '', Notices: 'notices', Profile: 'profile' },
  },
  Account: 'account/:mode',
  ResetPassword: 'reset-password',
  DeleteAccount: 'delete-account',
  Privacy: 'privacy',
  Help: 'help',
  Join: 'e/:code?',
  Claim: 'p/:token',
  Scan: 'scan',
  CreateEvent: 'create',
  Event: 'events/:eventId',
  Share: 'events/:eventId/share',
  Answer: 'events/:eventId/answer/:personId',
  MyPayments: 'events/:eventId/payments',
  DressCode: 'events/:eventId/dress-code',
  GuestList: 'events/:eventId/guests',
  EventName: 'events/:eventId/name',
  Panel: {
    path: 'events/:eventId/panel',
    screens: {
      Summary: '',
      Attendees: 'attendees',
      Responses: 'responses',
      Payments: 'payments',
    },
  },
  Party: 'events/:eventId/parties/:partyId',
  Contacts: 'events/:eventId/contacts',
  AddGuests: 'events/:eventId/add-guests',
  Seating: 'events/:eventId/seating/:questionId',
  Remind: 'events/:eventId/remind',
  CateringSheet: 'events/:eventId/sheet',
  Settings: 'events/:eventId/settings',
  EditEvent: 'events/:eventId/edit/:section',
  Administrators: 'events/:eventId/administrators',
};

export function createLinking(
  linkOrigin: string,
): LinkingOptions<RootStackParams> {
  return {
    prefixes: [createURL('/', { scheme: LINK_SCHEME }), linkOrigin],
    // The default discards a launch URL that takes longer than 150 ms to arrive.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      // Puts Home or Welcome under any linked screen, so that Back always leads somewhere.
      initialRouteName: 'Start',
      screens: ROUTE_PATHS,
    },
  };
}
