// ─── Admin: the icon of each kind of thing ───────────────────────────────────

import type { ChangeSubject } from '#domain/model/change';
import type { IconName } from '../../theme/iconName';

export const SUBJECT_ICONS: Record<
  ChangeSubject | 'supportDesk' | 'emergency' | 'closure',
  IconName
> = {
  company: 'business-outline',
  person: 'people-outline',
  extension: 'keypad-outline',
  rule: 'git-branch-outline',
  number: 'call-outline',
  voicemailBox: 'recording-outline',
  receptionist: 'headset-outline',
  queue: 'hourglass-outline',
  rota: 'calendar-outline',
  closure: 'moon-outline',
  recording: 'radio-button-on-outline',
  greeting: 'mic-outline',
  music: 'musical-notes-outline',
  supportDesk: 'help-buoy-outline',
  emergency: 'medkit-outline',
};
