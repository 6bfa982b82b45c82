// ─── Domain: which answering rule holds at an instant ────────────────────────

import { localTimeOf, scheduleCovers } from './localTime';
import type { AnsweringRule } from './model/answeringRule';

/** With no matching rule, every device rings for this long before voicemail. */
export const DEFAULT_RING_SECONDS = 20;

export function pickAnsweringRule<Rule extends Pick<AnsweringRule, 'schedule' | 'priority'>>(
  rules: readonly Rule[],
  at: Date | number,
  timeZone: string,
): Rule | undefined {
  const now = localTimeOf(at, timeZone);
  return rules
    .filter((rule) => scheduleCovers(rule.schedule, now))
    .sort((a, b) => a.priority - b.priority)[0];
}
