// ─── API: texts ──────────────────────────────────────────────────────────────

import { z } from 'zod';

import { e164Field, idField } from '../schemas/fields';
import { textBodyField } from '../schemas/text';
import type { Operations } from './operation';

export const textsOperations = {
  /** A repeat with the same `id` sends nothing. */
  sendText: {
    access: 'member',
    input: z.object({
      id: idField,
      businessE164: e164Field,
      outsideNumber: e164Field,
      body: textBodyField,
    }),
  },
  /** It names the attempt that failed, so a repeat sends nothing. */
  retryText: { access: 'member', input: z.object({ textId: idField, attempt: z.int() }) },
  markTextsRead: {
    access: 'member',
    input: z.object({
      businessE164: e164Field,
      outsideNumber: z.string().regex(/^[^/]{1,40}$/),
      readCount: z.int().nonnegative(),
    }),
  },
} satisfies Operations;
