import { AccountScreen } from '@/app/auth/AccountScreen';
import { ResetPasswordScreen } from '@/app/auth/ResetPasswordScreen';
import { AddGuestsScreen } from '@/app/stack/AddGuestsScreen';
import { AdministratorsScreen } from '@/app/stack/AdministratorsScreen';
import { AnswerScreen } from '@/app/stack/AnswerScreen';
import { CateringSheetScreen } from '@/app/stack/CateringSheetScreen';
import { ClaimScreen } from '@/app/stack/ClaimScreen';
import { ContactsScreen } from '@/app/stack/ContactsScreen';
import { CreateEventScreen } from '@/app/stack/CreateEventScreen';
import { DeleteAccountScreen } from '@/app/stack/DeleteAccountScreen';
import { DressCodeScreen } from '@/app/stack/DressCodeScreen';
import { EditEventScreen } from '@/app/stack/EditEventScreen';
import { EventScreen } from '@/app/stack/EventScreen';
import { EventNameScreen } from '@/app/stack/EventNameScreen';
import { GuestListScreen } from '@/app/stack/GuestListScreen';
import { HelpScreen } from '@/app/stack/HelpScreen';
import { MyPaymentsScreen } from '@/app/stack/MyPaymentsScreen';
import { PanelScreen } from '@/app/stack/PanelScreen';
import { PartyScreen } from '@/app/stack/PartyScreen';
import { PrivacyScreen } from '@/app/stack/PrivacyScreen';
import { RemindScreen } from '@/app/stack/RemindScreen';
import { ScanScreen } from '@/app/stack/ScanScreen';
import { SeatingScreen } from '@/app/stack/SeatingScreen';
import { SettingsScreen } from '@/app/stack/SettingsScreen';
import { ShareScreen } from '@/app/stack/ShareScreen';
import type { DeferredScreens } from './deferredApp';
import { StartScreen } from './StartScreen';

export const deferredScreens: DeferredScreens = {
  Start: StartScreen,
  Account: AccountScreen,
  ResetPassword: ResetPasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  Privacy: PrivacyScreen,
  Help: HelpScreen,
  Claim: ClaimScreen,
  Scan: ScanScreen,
  CreateEvent: CreateEventScreen,
  Event: EventScreen,
  Share: ShareScreen,
  Answer: AnswerScreen,
  MyPayments: MyPaymentsScreen,
  DressCode: DressCodeScreen,
  GuestList: GuestListScreen,
  EventName: EventNameScreen,
  Panel: PanelScreen,
  Party: PartyScreen,
  Contacts: ContactsScreen,
  AddGuests: AddGuestsScreen,
  Seating: SeatingScreen,
  Remind: RemindScreen,
  CateringSheet: CateringSheetScreen,
  Settings: SettingsScreen,
  EditEvent: EditEventScreen,
  Administrators: AdministratorsScreen,
};
