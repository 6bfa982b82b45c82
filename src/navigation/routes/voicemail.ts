// ─── Routes: voicemail, greetings and notifications ──────────────────────────

import { later } from '../../later/later';
import type { Routes } from '../route';

export type VoicemailParams = {
  Voicemail: { voicemailId: string };
  RecentlyDeleted: { kind: 'voicemail' | 'fax' };
  VoicemailSettings: undefined;
  MyGreetings: undefined;
  Notifications: undefined;
};

export const voicemailRoutes: Routes<VoicemailParams> = {
  Voicemail: {
    path: 'voicemail/:voicemailId',
    screen: later('VoicemailScreen'),
  },
  RecentlyDeleted: {
    path: 'recently-deleted/:kind',
    screen: later('RecentlyDeletedScreen'),
  },
  VoicemailSettings: {
    path: 'my-phone/voicemail',
    screen: later('VoicemailSettingsScreen'),
  },
  MyGreetings: {
    path: 'my-phone/greetings',
    screen: later('MyGreetingsScreen'),
  },
  Notifications: {
    path: 'my-phone/notifications',
    screen: later('NotificationsScreen'),
  },
};
