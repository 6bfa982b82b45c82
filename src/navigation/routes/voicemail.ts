// ─── Routes: voicemail, greetings and notifications ──────────────────────────

import { MyGreetingsScreen } from '../../screens/greetings/MyGreetingsScreen';
import { RecentlyDeletedScreen } from '../../screens/messages/RecentlyDeletedScreen';
import { VoicemailScreen } from '../../screens/voicemail/VoicemailScreen';
import { VoicemailSettingsScreen } from '../../screens/voicemail/VoicemailSettingsScreen';
import { route } from '../route';

export const voicemailRoutes = {
  Voicemail: route<{ voicemailId: string }>('voicemail/:voicemailId', () => VoicemailScreen),
  RecentlyDeleted: route<{ kind: 'voicemail' | 'fax' }>(
    'recently-deleted/:kind',
    () => RecentlyDeletedScreen,
  ),
  VoicemailSettings: route('my-phone/voicemail', () => VoicemailSettingsScreen),
  MyGreetings: route('my-phone/greetings', () => MyGreetingsScreen),
};
