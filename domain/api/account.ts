// ─── API: the user's own account ─────────────────────────────────────────────

import { z } from 'zod';

import { emailField } from '../schemas/fields';
import type { Operations } from './operation';

export const accountOperations = {
  requestPasswordReset: { access: 'public', input: z.object({ email: emailField }) },
  acceptInvitation: { access: 'member', input: z.object({}) },
} satisfies Operations;
