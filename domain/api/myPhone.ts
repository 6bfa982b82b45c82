// ─── API: personal call handling ─────────────────────────────────────────────

import { z } from 'zod';

import { editable } from '../admin/edit';
import { MAX_RULES_PER_EXTENSION } from '../model/answeringRule';
import { answeringRuleSchema } from '../schemas/answeringRule';
import { idField } from '../schemas/fields';
import type { Operations } from './operation';

const ruleChangeSchema = z.object({
  extensionId: idField,
  put: z.array(answeringRuleSchema).max(MAX_RULES_PER_EXTENSION),
  remove: z.array(idField).max(MAX_RULES_PER_EXTENSION),
});
export type RuleChange = z.infer<typeof ruleChangeSchema>;

export const myPhoneOperations = {
  setCallHandling: {
    access: 'member',
    input: z
      .object({ doNotDisturb: z.boolean(), screeningOn: z.boolean(), takesQueueCalls: z.boolean() })
      .partial(),
  },
  /** Owners write their own rules directly; this is how an admin edits a colleague's. */
  changeAnsweringRules: { access: 'admin', input: editable(ruleChangeSchema) },
} satisfies Operations;
