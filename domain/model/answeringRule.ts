// ─── Model: AnsweringRule ────────────────────────────────────────────────────

import type { z } from 'zod';

import { companyCollection } from '../collection';
import type { answeringRuleSchema, ruleActionSchema } from '../schemas/answeringRule';

export const MAX_RULES_PER_EXTENSION = 20;

export type RuleAction = z.infer<typeof ruleActionSchema>;

export type AnsweringRule = z.infer<typeof answeringRuleSchema>;

export const answeringRulesOf = companyCollection<AnsweringRule>('answeringRules');
