// ─── Test: reordering rules and drawing the week ─────────────────────────────

import type { AnsweringRule } from '../model/answeringRule';
import {
  applyRuleChange,
  dayPlan,
  otherwiseRuleOf,
  placed,
  reprioritised,
  rulesHiding,
  usualPlaceOf,
  WHOLE_WEEK,
} from '../ruleEditing';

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

test('a new rule goes ahead of Otherwise, and an edited one stays where it is', () => {
  const otherwise = { id: 'otherwise', priority: 8, schedule: WHOLE_WEEK } as AnsweringRule;
  const rules = [...RULES, otherwise];
  expect([otherwiseRuleOf(RULES), otherwiseRuleOf(rules)]).toEqual([undefined, otherwise]);
  expect([usualPlaceOf(RULES, 'new'), usualPlaceOf(rules, 'office')]).toEqual([3, 1]);

  const put = placed(rules, rule('new', 0, [6], '09:00', '12:00'), usualPlaceOf(rules, 'new'));
  const after = applyRuleChange(rules, { extensionId: 'any', put, remove: [] });
  expect(after.map(({ id }) => id)).toEqual(['lunch', 'office', 'night', 'new', 'otherwise']);
});

test.each([
  ['inside an earlier one', [2], '10:00', '11:00', ['office']],
  ['covered by two between them', [1], '11:00', '14:00', ['lunch', 'office']],
  ['inside the night before’s', [1], '01:00', '06:00', ['night']],
  ['a minute longer than an earlier one', [2], '09:00', '17:01', []],
  ['with a day of its own', [2, 3], '10:00', '11:00', []],
])('what hides a rule that is %s', (_how, days, start, end, hiders) => {
  const last = rule('last', 9, days, start, end);
  expect(rulesHiding([...RULES, last], last).map(({ id }) => id)).toEqual(hiders);
});
