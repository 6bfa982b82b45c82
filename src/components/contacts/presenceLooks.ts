// ─── Component: the words and marks for a colleague's presence ───────────────

import { presenceOf, type Presence } from '#domain/contacts/presence';
import type { Extension } from '#domain/model/extension';
import type { IconName } from '../../theme/iconName';
import type { Fill, Tone } from '../../theme/palettes';

interface PresenceLook {
  text: string;
  tone: Tone;
  /** On the corner of the picture. */
  mark?: { fill: Fill; icon: IconName };
}

const LOOKS: Record<Presence, PresenceLook> = {
  available: { text: 'Available', tone: 'success', mark: { fill: 'success', icon: 'checkmark' } },
  onCall: { text: 'On a call', tone: 'accent', mark: { fill: 'brand', icon: 'call' } },
  doNotDisturb: { text: 'Do not disturb', tone: 'danger', mark: { fill: 'danger', icon: 'moon' } },
  signedOut: { text: 'Not signed in', tone: 'quiet' },
};

export function presenceLookOf(extension: Extension): PresenceLook | undefined {
  const presence = presenceOf(extension);
  return presence && LOOKS[presence];
}
