// ─── My phone: a rule as it is typed ─────────────────────────────────────────

import { z } from 'zod';

import { DEFAULT_RING_SECONDS } from '#domain/answeringRules';
import type { AnsweringRule } from '#domain/model/answeringRule';
import { displayNumber } from '#domain/phoneDisplay';
import { answeringRuleSchema } from '#domain/schemas/answeringRule';
import { typedNumber } from '#domain/typedNumber';

const typedRule = answeringRuleSchema
  .pick({ name: true, schedule: true, action: true, ringSeconds: true })
  .extend({
    forwardTo: z.enum(['number', 'colleague']),
    number: z.string(),
    colleagueId: z.string().nullable(),
    queueId: z.string().nullable(),
  });

export type RuleDraft = z.infer<typeof typedRule>;
export type RuleDetails = Omit<AnsweringRule, 'id' | 'extensionId' | 'priority'>;

type Target = Partial<Pick<AnsweringRule, 'targetE164' | 'targetId'>>;

const NEW_RULE: RuleDetails = {
  name: '',
  schedule: { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' },
  action: 'ring_all',
  ringSeconds: DEFAULT_RING_SECONDS,
  targetE164: null,
  targetId: null,
};

/** Only the target that the action uses is checked and kept. */
function targetSchema({ action, forwardTo }: RuleDraft, country: string): z.ZodType<Target> {
  if (action === 'queue') {
    return z
      .object({ queueId: z.string('Choose a queue.') })
      .transform(({ queueId }) => ({ targetId: queueId }));
  }
  if (action !== 'forward') return z.object({});
  if (forwardTo === 'colleague') {
    return z
      .object({ colleagueId: z.string('Choose a colleague.') })
      .transform(({ colleagueId }) => ({ targetId: colleagueId }));
  }
  return z
    .object({ number: typedNumber(country) })
    .transform(({ number }) => ({ targetE164: number }));
}

export function ruleDraftSchema(country: string): z.ZodType<RuleDetails, RuleDraft> {
  return typedRule.transform((draft, context) => {
    const target = targetSchema(draft, country).safeParse(draft);
    for (const { path, message } of target.error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
    const { name, schedule, action, ringSeconds } = draft;
    return { ...NEW_RULE, name, schedule, action, ringSeconds, ...target.data };
  });
}

export function draftOf(rule: RuleDetails | undefined, country: string): RuleDraft {
  const { name, schedule, action, ringSeconds, targetE164, targetId } = rule ?? NEW_RULE;
  const colleagueId = action === 'forward' ? targetId : null;
  return {
    name,
    schedule,
    action,
    ringSeconds,
    forwardTo: colleagueId ? 'colleague' : 'number',
    number: targetE164 ? displayNumber(targetE164, country) : '',
    colleagueId,
    queueId: action === 'queue' ? targetId : null,
  };
}
