import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

type EventParams = { eventId: string };

export type MainTabParams = {
  Home: undefined;
  Notices: undefined;
  Profile: undefined;
};

export type PanelTabParams = {
  Summary: undefined;
  Attendees: { filter?: string } | undefined;
  Responses: { questionId?: string } | undefined;
  Payments: { filter?: string } | undefined;
};

export type RootStackParams = {
  /** Welcome when signed out, the main tabs otherwise. */
  Start: NavigatorScreenParams<MainTabParams> | undefined;
  Account: { mode: 'signIn' | 'signUp' | 'link' };
  ResetPassword: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Help: undefined;
  Join: { code?: string } | undefined;
  Claim: { token: string };
  Scan: undefined;
  CreateEvent: undefined;
  Event: EventParams;
  Share: EventParams;
  /** `partyId` is set when an administrator answers for another party. */
  Answer: EventParams & { personId: string; partyId?: string };
  MyPayments: EventParams;
  DressCode: EventParams;
  GuestList: EventParams;
  EventName: EventParams;
  Panel: EventParams & NavigatorScreenParams<PanelTabParams>;
  Party: EventParams & { partyId: string };
  Contacts: EventParams;
  AddGuests: EventParams;
  Seating: EventParams & { questionId: string };
  Remind: EventParams & { topic?: string };
  CateringSheet: EventParams;
  Settings: EventParams;
  EditEvent: EventParams & { section: string };
  Administrators: EventParams;
};

export type RouteProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;
export type RootNavigation = NativeStackNavigationProp<RootStackParams>;
