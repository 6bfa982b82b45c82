// ─── Domain: changing a list of answering rules, and laying it over a week ───

import type { RuleChange, RulePatch } from './api/myPhone';
import { ruleAt } from './answeringRules';
import { ALL_DAY, EVERY_DAY, isAllDay, minuteOfDay, scheduleCovers } from './localTime';
import type { AnsweringRule } from './model/answeringRule';
import { Refusal } from './refusal';
import type { Schedule } from './schemas/fields';

export const WHOLE_WEEK: Schedule = { days: EVERY_DAY, ...ALL_DAY };

/** A part of one day that one rule holds. With no rule, the default does. */
export interface Stretch {
  start: string;
  minutes: number;
  rule: AnsweringRule | undefined;
}

export function applyRuleChange(
  rules: AnsweringRule[],
  { put, remove }: Omit<RuleChange, 'patch'>,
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

/** The rule at place `to` in the list, and the others whose priority that changes. */
export function placed(
  rules: AnsweringRule[],
  rule: Omit<AnsweringRule, 'priority'>,
  to: number,
): AnsweringRule[] {
  const others = rules.filter(({ id }) => id !== rule.id);
  return reprioritised([...others, { ...rule, priority: 0 }], others.length, to);
}

/** Only the new priorities of the stored rules among `moved`. */
export function movesOf(rules: AnsweringRule[], moved: AnsweringRule[]): RulePatch[] {
  return moved
    .filter(({ id, priority }) =>
      rules.some((rule) => rule.id === id && rule.priority !== priority),
    )
    .map(({ id, priority }) => ({ id, priority }));
}

/** Only what an editor changed. An action and its target go together. */
export function editsOf(from: AnsweringRule, to: AnsweringRule): RulePatch {
  const { id, name, schedule, action, targetE164, targetId, ringSeconds } = to;
  const timesOf = ({ days, start, end }: Schedule): string => [...days, start, end].join();
  const goesElsewhere =
    action !== from.action || targetE164 !== from.targetE164 || targetId !== from.targetId;
  return {
    id,
    ...(name !== from.name && { name }),
    ...(timesOf(schedule) !== timesOf(from.schedule) && { schedule }),
    ...(goesElsewhere && { action, targetE164, targetId }),
    ...(ringSeconds !== from.ringSeconds && { ringSeconds }),
  };
}

/** A rule that was deleted meanwhile need not be moved, but an edit to it is refused. */
export function patchesToWrite(
  patches: RulePatch[],
  isStored: (id: string) => boolean,
): RulePatch[] {
  if (patches.some(({ id, priority }) => !isStored(id) && priority === undefined)) {
    throw new Refusal('not-found', 'That rule has been deleted, so your change wasn’t saved.');
  }
  return patches.filter(({ id }) => isStored(id));
}

/** "Otherwise" is a last rule that covers the whole week, and so takes what the others leave. */
export function otherwiseRuleOf(rules: AnsweringRule[]): AnsweringRule | undefined {
  const last = rules.at(-1);
  const coversWeek = last?.schedule.days.length === EVERY_DAY.length && isAllDay(last.schedule);
  return coversWeek ? last : undefined;
}

/** A rule keeps its place. A new one goes last, but ahead of Otherwise, which would hide it. */
export function usualPlaceOf(rules: AnsweringRule[], ruleId: string): number {
  const place = rules.findIndex(({ id }) => id === ruleId);
  if (place >= 0) return place;
  return otherwiseRuleOf(rules) ? rules.length - 1 : rules.length;
}

/** The times of day at which a different rule may take over, in order. */
function changeTimes(rules: AnsweringRule[]): string[] {
  const times = rules.flatMap(({ schedule }) => [schedule.start, schedule.end]);
  return [...new Set(['00:00', ...times])].sort();
}

/** The earlier rules that take all of a rule's times between them. Empty if it applies, or is off. */
export function rulesHiding(
  rules: AnsweringRule[],
  rule: Pick<AnsweringRule, 'id' | 'schedule'>,
): AnsweringRule[] {
  if (rules.some(({ id, switchedOff }) => id === rule.id && switchedOff)) return [];
  const times = changeTimes(rules);
  const winners = EVERY_DAY.flatMap((day) => times.map((time) => ({ day, time })))
    .filter((moment) => scheduleCovers(rule.schedule, moment))
    .map((moment) => ruleAt(rules, moment)?.id);
  return winners.includes(rule.id) ? [] : rules.filter(({ id }) => winners.includes(id));
}

/** Asks the same function as a real call, at each time when the answer can change. */
export function dayPlan(rules: AnsweringRule[], day: number): Stretch[] {
  const changes = changeTimes(rules)
    .map((start) => ({ start, rule: ruleAt(rules, { day, time: start }) }))
    .filter(({ rule }, index, all) => index === 0 || rule !== all[index - 1]?.rule);

  return changes.map((change, index) => {
    const end = changes[index + 1]?.start ?? '24:00';
    return { ...change, minutes: minuteOfDay(end) - minuteOfDay(change.start) };
  });
}
