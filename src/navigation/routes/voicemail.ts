// ─── Routes: voicemail, greetings and notifications ──────────────────────────

import { onDemand } from '../../utils/onDemand';
import type { Routes } from '../route';

export type VoicemailParams = {
  Voicemail: { voicemailId: string };
  VoicemailSettings: undefined;
  MyGreetings: undefined;
  Notifications: undefined;
};

export const voicemailRoutes: Routes<VoicemailParams> = {
  Voicemail: {
    path: 'voicemail/:voicemailId',
    screen: onDemand(() => import('../../screens/voicemail/VoicemailScreen')),
  },
  VoicemailSettings: {
    path: 'my-phone/voicemail',
    screen: onDemand(() => import('../../screens/voicemail/VoicemailSettingsScreen')),
  },
  MyGreetings: {
    path: 'my-phone/greetings',
    screen: onDemand(() => import('../../screens/greetings/MyGreetingsScreen')),
  },
  Notifications: {
    path: 'my-phone/notifications',
    screen: onDemand(() => import('../../screens/push/NotificationsScreen')),
  },
};
