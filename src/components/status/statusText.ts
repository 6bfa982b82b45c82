// ─── Status: its words ───────────────────────────────────────────────────────

import { untilText } from '../../utils/timeText';

export const AWAY_PURPOSE = 'A colleague or voicemail covers for you';

export function endText({ until }: { until: number | null }): string {
  return until ? untilText(until) : 'until you turn it off';
}
