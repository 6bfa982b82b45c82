// ─── API: the support desk ───────────────────────────────────────────────────

import { z } from 'zod';

import type { Operations } from './operation';

export const supportQuestionSchema = z.object({
  subject: z
    .string()
    .trim()
    .min(1, 'Say in a few words what it’s about.')
    .max(120, 'Use at most 120 characters.'),
  details: z
    .string()
    .trim()
    .min(1, 'Describe what happened.')
    .max(5000, 'Use at most 5,000 characters.'),
});

const fact = z.string().max(120);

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
