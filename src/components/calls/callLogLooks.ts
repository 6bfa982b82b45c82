// ─── Calls: how each kind of logged call is shown ────────────────────────────

import type { CallLog } from '#domain/model/call';
import type { IconName } from '../../theme/iconName';
import type { Tone } from '../../theme/palettes';
import { lengthInUnits } from '../../utils/timeText';

export const DIRECTIONS: Record<
  CallLog['direction'],
  { label: string; icon: IconName; tone: Tone }
> = {
  in: { label: 'Incoming', icon: 'arrow-down', tone: 'accent' },
  out: { label: 'Outgoing', icon: 'arrow-up', tone: 'success' },
  missed: { label: 'Missed', icon: 'close', tone: 'danger' },
};

export function lengthText({ direction, durationSec }: CallLog): string {
  if (direction === 'missed') return 'Missed';
  return direction === 'out' && durationSec === 0 ? 'No answer' : lengthInUnits(durationSec);
}
