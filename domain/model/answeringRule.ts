// ─── Model: AnsweringRule ────────────────────────────────────────────────────

import type { z } from 'zod';

import { companyCollection } from '../collection';
import type { answeringRuleSchema, ruleActionSchema } from '../schemas/answeringRule';

export const MAX_RULES_PER_EXTENSION = 20;
export const TOO_MANY_RULES = `An extension has at most ${MAX_RULES_PER_EXTENSION} rules.`;

export type RuleAction = z.infer<typeof ruleActionSchema>;

export type AnsweringRule = z.infer<typeof answeringRuleSchema>;

export const answeringRulesOf = companyCollection<AnsweringRule>('answeringRules');

/** The rules that an extension's holder has added, by its id. Firestore's rules bound this list. */
export const answeringRuleListsOf = companyCollection<{ ruleIds: string[] }>('answeringRuleLists');
