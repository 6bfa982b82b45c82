// ─── Navigation: every route ─────────────────────────────────────────────────

import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Routes } from './route';
import { adminRoutes, type AdminParams } from './routes/admin';
import { callsRoutes, type CallsParams } from './routes/calls';
import { chatRoutes, type ChatParams } from './routes/chat';
import { faxRoutes, type FaxParams } from './routes/fax';
import { meetingsRoutes, type MeetingsParams } from './routes/meetings';
import { myPhoneRoutes, type MyPhoneParams } from './routes/myPhone';
import { settingsRoutes, type SettingsParams } from './routes/settings';
import { voicemailRoutes, type VoicemailParams } from './routes/voicemail';
import type { TabParams } from './tabs';

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AdminParams &
  CallsParams &
  ChatParams &
  FaxParams &
  MeetingsParams &
  MyPhoneParams &
  SettingsParams &
  VoicemailParams;

type AnyRoutes = Routes<Record<string, undefined>>;

export const MEMBER_ROUTES: AnyRoutes = {
  ...callsRoutes,
  ...chatRoutes,
  ...faxRoutes,
  ...meetingsRoutes,
  ...myPhoneRoutes,
  ...settingsRoutes,
  ...voicemailRoutes,
};

export const ADMIN_ROUTES: AnyRoutes = { ...MEMBER_ROUTES, ...adminRoutes };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library's way to type useNavigation
    interface RootParamList extends StackParams {}
  }
}
