// ─── Component: the words and marks for a colleague's presence ───────────────

import { presenceOf, type Presence } from '#domain/contacts/presence';
import type { Extension } from '#domain/model/extension';
import type { IconName } from '../../theme/iconName';
import type { Fill, Tone } from '../../theme/palettes';

interface PresenceLook {
  text: string;
  tone: Tone;
  fill: Fill;
  icon: IconName;
}

const LOOKS: Record<Presence, PresenceLook> = {
  available: { text: 'Available', tone: 'success', fill: 'success', icon: 'checkmark' },
  onCall: { text: 'On a call', tone: 'accent', fill: 'brand', icon: 'call' },
  doNotDisturb: { text: 'Do not disturb', tone: 'danger', fill: 'danger', icon: 'moon' },
};

/** Undefined for an extension that nobody holds, unless its desk phone is busy. */
export function presenceLookOf(extension: Extension): PresenceLook | undefined {
  const presence = presenceOf(extension);
  return extension.userId || presence !== 'available' ? LOOKS[presence] : undefined;
}
