// ─── API: the user's own account ─────────────────────────────────────────────

import { z } from 'zod';

import { emailField, idField, nameField } from '../schemas/fields';
import { returns, type Operations } from './operation';

const SHORTEST_PASSWORD = 10;
const LONGEST_PASSWORD = 1000;

export const PASSWORD_RULE = `Use at least ${SHORTEST_PASSWORD} characters.`;

export const newPasswordInput = z.object({
  password: z.string().min(SHORTEST_PASSWORD, PASSWORD_RULE).max(LONGEST_PASSWORD),
});

/** From the link in an invitation or a reset e-mail. */
const code = z.string();

export const accountOperations = {
  requestPasswordReset: { access: 'public', input: z.object({ email: emailField }) },
  /** Says whose the code is, without using it up. */
  checkPasswordCode: {
    access: 'public',
    input: z.object({ code }),
    output: returns<{ email: string }>(),
  },
  /** Ends every sign-in that the user has. */
  choosePassword: { access: 'public', input: newPasswordInput.extend({ code }) },
  acceptInvitation: { access: 'member', input: z.object({}) },
  /** Names the caller's sign-in for their list of devices, and marks it as seen. */
  describeDevice: {
    access: 'member',
    input: z.object({ deviceId: idField, deviceName: nameField }),
  },
  signOutDevice: { access: 'member', input: z.object({ signInId: idField }) },
} satisfies Operations;
