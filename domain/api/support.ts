// ─── API: the support desk ───────────────────────────────────────────────────

import { z } from 'zod';

import { lineField, paragraphsField } from '../schemas/fields';
import type { Operations } from './operation';

export const supportQuestionSchema = z.object({
  subject: lineField(120).min(1, 'Say in a few words what it’s about.'),
  details: paragraphsField(5000).min(1, 'Describe what happened.'),
});

const fact = lineField(120);

const diagnosticsSchema = z.object({ appVersion: fact, device: fact, network: fact, line: fact });
export type Diagnostics = z.infer<typeof diagnosticsSchema>;

export const DIAGNOSTIC_NAMES: [keyof Diagnostics, string][] = [
  ['appVersion', 'App version'],
  ['device', 'Device'],
  ['network', 'Network'],
  ['line', 'Phone line'],
];

export const supportOperations = {
  sendSupportRequest: {
    access: 'member',
    input: supportQuestionSchema.extend({ diagnostics: diagnosticsSchema }),
  },
} satisfies Operations;
