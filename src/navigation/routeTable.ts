// ─── Navigation: every screen, with its path and its parameters ──────────────

import type { NavigatorScreenParams } from '@react-navigation/native';

import { VisitScreens } from '../components/meetings/room/VisitScreens';
import { AwaySheet } from '../components/status/AwaySheet';
import { ContactsTab } from '../screens/contacts/ContactsTab';
import { GuestScreen } from '../screens/guests/GuestScreen';
import { MeetingsTab } from '../screens/meetings/MeetingsTab';
import { MessagesTab } from '../screens/messages/MessagesTab';
import { ChoosePasswordScreen } from '../screens/session/ChoosePasswordScreen';
import { WelcomeScreen } from '../screens/session/WelcomeScreen';
import { SettingsTab } from '../screens/settings/SettingsTab';
import { adminRoutes } from './routes/admin';
import { callsRoutes } from './routes/calls';
import { chatRoutes } from './routes/chat';
import { contactsRoutes } from './routes/contacts';
import { customersRoutes } from './routes/customers';
import { faxRoutes } from './routes/fax';
import { meetingsRoutes } from './routes/meetings';
import { myPhoneRoutes } from './routes/myPhone';
import { settingsRoutes } from './routes/settings';
import { textsRoutes } from './routes/texts';
import { voicemailRoutes } from './routes/voicemail';
import type { TabParams } from './tabs';
import * as wide from './wide/layout';
import { WideOverlays } from './wide/WideOverlays';

// The pill on Calls needs this only for a forwarding rule, and its number types are large.
export { settingThatBars } from '#domain/destinationPolicy';

export const MEMBER_ROUTES = {
  ...callsRoutes,
  ...chatRoutes,
  ...contactsRoutes,
  ...customersRoutes,
  ...faxRoutes,
  ...meetingsRoutes,
  ...myPhoneRoutes,
  ...settingsRoutes,
  ...textsRoutes,
  ...voicemailRoutes,
};

export const ADMIN_ROUTES = { ...MEMBER_ROUTES, ...adminRoutes };

/** Screens and overlays that are not pushed on the stack, and stay out of a browser's first load. */
export const FIXED_SCREENS = {
  Messages: () => MessagesTab,
  Contacts: () => ContactsTab,
  Meetings: () => MeetingsTab,
  Settings: () => SettingsTab,
  Welcome: () => WelcomeScreen,
  ChoosePassword: () => ChoosePasswordScreen,
  MeetingRoom: () => VisitScreens,
  Guest: () => GuestScreen,
  WideOverlays: () => WideOverlays,
  AwaySheet: () => AwaySheet,
};

/** A function, so that a phone never runs these files. */
export function wideLayout(): typeof wide {
  return wide;
}

type RouteParams = { [Name in keyof typeof ADMIN_ROUTES]: (typeof ADMIN_ROUTES)[Name]['params'] };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {
      Tabs: NavigatorScreenParams<TabParams> | undefined;
    }
  }
}
