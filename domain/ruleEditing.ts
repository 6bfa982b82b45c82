// ─── Domain: changing a list of answering rules, and laying it over a week ───

import type { RuleChange } from './api/myPhone';
import { ruleAt } from './answeringRules';
import type { AnsweringRule } from './model/answeringRule';

/** A part of one day that one rule holds. With no rule, the default does. */
export interface Stretch {
  start: string;
  minutes: number;
  rule: AnsweringRule | undefined;
}

export function applyRuleChange(
  rules: AnsweringRule[],
  { put, remove }: RuleChange,
): AnsweringRule[] {
  const replaced = new Set([...remove, ...put.map(({ id }) => id)]);
  return [...rules.filter(({ id }) => !replaced.has(id)), ...put].sort(
    (a, b) => a.priority - b.priority,
  );
}

/** The rules whose priority changes when the one at `from` moves to `to`. */
export function reprioritised(rules: AnsweringRule[], from: number, to: number): AnsweringRule[] {
  const reordered = [...rules];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered.flatMap((rule, index) =>
    rule.priority === index + 1 ? [] : { ...rule, priority: index + 1 },
  );
}

function minutesIntoDay(clockTime: string): number {
  const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Asks the same function as a real call, at each time when the answer can change. */
export function dayPlan(rules: AnsweringRule[], day: number): Stretch[] {
  const times = new Set([
    '00:00',
    ...rules.flatMap(({ schedule }) => [schedule.start, schedule.end]),
  ]);
  const changes = [...times]
    .sort()
    .map((start) => ({ start, rule: ruleAt(rules, { day, time: start }) }))
    .filter(({ rule }, index, all) => index === 0 || rule !== all[index - 1]?.rule);

  return changes.map((change, index) => {
    const end = changes[index + 1]?.start ?? '24:00';
    return { ...change, minutes: minutesIntoDay(end) - minutesIntoDay(change.start) };
  });
}
