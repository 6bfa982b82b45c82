// ─── Domain: which answering rule holds at an instant ────────────────────────

import { localTimeOf, scheduleCovers, type LocalTime } from './localTime';
import type { AnsweringRule } from './model/answeringRule';

/** With no matching rule, every device rings for this long before voicemail. */
export const DEFAULT_RING_SECONDS = 20;

type Timed = Pick<AnsweringRule, 'schedule' | 'priority' | 'switchedOff'>;

export function ruleAt<Rule extends Timed>(
  rules: readonly Rule[],
  moment: Pick<LocalTime, 'day' | 'time'>,
): Rule | undefined {
  return rules
    .filter((rule) => !rule.switchedOff && scheduleCovers(rule.schedule, moment))
    .sort((a, b) => a.priority - b.priority)[0];
}

export function pickAnsweringRule<Rule extends Timed>(
  rules: readonly Rule[],
  at: Date | number,
  timeZone: string,
): Rule | undefined {
  return ruleAt(rules, localTimeOf(at, timeZone));
}
