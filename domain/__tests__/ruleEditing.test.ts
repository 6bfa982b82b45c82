// ─── Test: reordering rules and drawing the week ─────────────────────────────

import type { AnsweringRule } from '../model/answeringRule';
import { applyRuleChange, dayPlan, reprioritised } from '../ruleEditing';

const rule = (id: string, priority: number, days: number[], start: string, end: string) =>
  ({ id, priority, schedule: { days, start, end } }) as AnsweringRule;

const RULES = [
  rule('lunch', 1, [1], '12:00', '13:00'),
  rule('office', 2, [1, 2], '09:00', '17:00'),
  rule('night', 7, [7], '22:00', '06:00'),
];

test("Monday shows Sunday's night rule, and lunch cutting into office hours", () => {
  expect(dayPlan(RULES, 1).map(({ start, minutes, rule }) => [start, minutes, rule?.id])).toEqual([
    ['00:00', 360, 'night'],
    ['06:00', 180, undefined],
    ['09:00', 180, 'office'],
    ['12:00', 60, 'lunch'],
    ['13:00', 240, 'office'],
    ['17:00', 420, undefined],
  ]);
});

test('moving a rule renumbers only those that change', () => {
  const put = reprioritised(RULES, 2, 1);
  expect(put.map(({ id }) => id)).toEqual(['night', 'office']);
  const after = applyRuleChange(RULES, { extensionId: 'any', put, remove: [] });
  expect(after.map(({ id }) => id)).toEqual(['lunch', 'night', 'office']);
});
