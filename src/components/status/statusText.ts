// ─── Status: its words ───────────────────────────────────────────────────────

import type { Away } from '#domain/model/extension';
import { comingMomentText, untilText } from '../../utils/timeText';

/** For the row that opens Away, while the user is not away. */
export function notAwayText(booked: Required<Away> | undefined): string {
  if (!booked) return 'A colleague or voicemail covers for you';
  return `Booked from ${comingMomentText(booked.from)} ${untilText(booked.until)}`;
}

export function endText({ until }: { until: number | null }): string {
  return until ? untilText(until) : 'until you turn it off';
}
