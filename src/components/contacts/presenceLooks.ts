// ─── Component: the words and marks for a colleague's presence ───────────────

import type { Presence } from '#domain/contacts/presence';
import type { Extension } from '#domain/model/extension';
import { usePresence } from '../../hooks/contacts/usePresence';
import type { IconName } from '../../theme/iconName';
import type { Fill, Tone } from '../../theme/palettes';
import { untilText } from '../../utils/timeText';

interface PresenceLook {
  text: string;
  tone: Tone;
  /** On the corner of the picture. */
  mark?: { fill: Fill; icon: IconName };
}

const LOOKS: Record<Presence, PresenceLook> = {
  free: { text: 'Available', tone: 'success', mark: { fill: 'success', icon: 'checkmark' } },
  ringing: { text: 'Ringing', tone: 'accent', mark: { fill: 'brand', icon: 'notifications' } },
  onCall: { text: 'On a call', tone: 'accent', mark: { fill: 'brand', icon: 'call' } },
  inMeeting: { text: 'In a meeting', tone: 'accent', mark: { fill: 'brand', icon: 'videocam' } },
  doNotDisturb: { text: 'Do not disturb', tone: 'danger', mark: { fill: 'danger', icon: 'moon' } },
  away: { text: 'Away', tone: 'warning', mark: { fill: 'danger', icon: 'airplane' } },
  offline: { text: 'Not signed in', tone: 'quiet' },
};

function endOf(presence: Presence, extension: Extension): number | null | undefined {
  if (presence === 'away') return extension.away?.until;
  return presence === 'doNotDisturb' ? extension.doNotDisturbUntil : null;
}

export function usePresenceLook(extension: Extension | null | undefined): PresenceLook | undefined {
  const presence = usePresence(extension);
  if (!extension || !presence) return undefined;
  const look = LOOKS[presence];
  const end = endOf(presence, extension);
  return end ? { ...look, text: `${look.text} ${untilText(end)}` } : look;
}
