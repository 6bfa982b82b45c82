// ─── Calls: how each kind of logged call is shown ────────────────────────────

import type { CallLog } from '#domain/model/call';
import type { CallOutcome } from '#domain/model/callRecord';
import { UNCONNECTED_NAMES } from '#domain/reports/callText';
import type { IconName } from '../../theme/iconName';
import type { Tone } from '../../theme/palettes';

export const DIRECTIONS: Record<
  CallLog['direction'],
  { label: string; icon: IconName; tone: Tone }
> = {
  in: { label: 'Incoming', icon: 'arrow-down', tone: 'accent' },
  out: { label: 'Outgoing', icon: 'arrow-up', tone: 'success' },
  missed: { label: 'Missed', icon: 'close', tone: 'danger' },
};

/** An outgoing call that reached a person, a menu or a queue shows its length instead. */
export const OUTGOING: Partial<Record<CallOutcome, string>> = {
  voicemail: 'Left a message',
  missed: 'No answer',
  ...UNCONNECTED_NAMES,
};

/** Undefined for a call whose length says it all. */
export function outcomeText({ direction, outcome, durationSec }: CallLog): string | undefined {
  if (direction === 'missed') return outcome === 'voicemail' ? 'Voicemail' : 'Missed';
  if (direction === 'in') return durationSec === 0 ? 'A colleague took it' : undefined;
  // Older rows have no outcome.
  return OUTGOING[outcome ?? (durationSec === 0 ? 'noAnswer' : 'answered')];
}
