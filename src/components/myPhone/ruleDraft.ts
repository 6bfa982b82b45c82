// ─── My phone: a rule as it is typed ─────────────────────────────────────────

import { z } from 'zod';

import { DEFAULT_RING_SECONDS } from '#domain/answeringRules';
import { settingThatBars } from '#domain/destinationPolicy';
import type { AnsweringRule } from '#domain/model/answeringRule';
import type { Company } from '#domain/model/company';
import { displayNumber } from '#domain/phoneDisplay';
import { WHOLE_WEEK } from '#domain/ruleEditing';
import { answeringRuleSchema } from '#domain/schemas/answeringRule';
import { typedNumber } from '#domain/typedNumber';
import { OFFICE_HOURS } from '../form/officeHours';

const typedRule = answeringRuleSchema
  .pick({ name: true, schedule: true, action: true, ringSeconds: true })
  .extend({
    applies: z.enum(['atSetTimes', 'otherwise']),
    forwardTo: z.enum(['number', 'colleague']),
    number: z.string(),
    colleagueId: z.string().nullable(),
    queueId: z.string().nullable(),
  });

export type RuleDraft = z.infer<typeof typedRule>;
type RuleDetails = Omit<AnsweringRule, 'id' | 'extensionId' | 'priority'>;
export type CheckedRule = RuleDetails & Pick<RuleDraft, 'applies'>;

type Target = Partial<Pick<AnsweringRule, 'targetE164' | 'targetId'>>;

const NEW_RULE: RuleDetails = {
  name: '',
  schedule: OFFICE_HOURS,
  action: 'ring_all',
  ringSeconds: DEFAULT_RING_SECONDS,
  targetE164: null,
  targetId: null,
};

const NEW_OTHERWISE: RuleDetails = { ...NEW_RULE, name: 'Otherwise', action: 'voicemail' };

function allowedNumber(company: Company): z.ZodType<string> {
  return typedNumber(company.country).superRefine((e164, context) => {
    const setting = settingThatBars(company, e164);
    if (!setting) return;
    context.addIssue(
      `Your company doesn’t allow calls to this number. An admin can change “${setting}”.`,
    );
  });
}

/** Only the target that the action uses is checked and kept. */
function targetSchema({ action, forwardTo }: RuleDraft, company: Company): z.ZodType<Target> {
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
    .object({ number: allowedNumber(company) })
    .transform(({ number }) => ({ targetE164: number }));
}

/** Otherwise hides the days and times, so whatever was left in them must not count. */
function withScheduleInForce(draft: RuleDraft): RuleDraft {
  return draft.applies === 'otherwise' ? { ...draft, schedule: WHOLE_WEEK } : draft;
}

export function ruleDraftSchema(company: Company): z.ZodType<CheckedRule, RuleDraft> {
  return z
    .transform(withScheduleInForce)
    .pipe(typedRule)
    .transform((draft, context) => {
      const target = targetSchema(draft, company).safeParse(draft);
      for (const { path, message } of target.error?.issues ?? []) {
        context.addIssue({ code: 'custom', path, message });
      }
      const { name, schedule, action, ringSeconds, applies } = draft;
      return { ...NEW_RULE, name, schedule, action, ringSeconds, applies, ...target.data };
    });
}

export function draftOf(
  rule: RuleDetails | undefined,
  country: string,
  isOtherwise: boolean,
): RuleDraft {
  const blank = isOtherwise ? NEW_OTHERWISE : NEW_RULE;
  const { name, schedule, action, ringSeconds, targetE164, targetId } = rule ?? blank;
  const colleagueId = action === 'forward' ? targetId : null;
  return {
    name,
    schedule,
    action,
    ringSeconds,
    applies: isOtherwise ? 'otherwise' : 'atSetTimes',
    forwardTo: colleagueId ? 'colleague' : 'number',
    number: targetE164 ? displayNumber(targetE164, country) : '',
    colleagueId,
    queueId: action === 'queue' ? targetId : null,
  };
}
