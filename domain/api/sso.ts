// ─── API: company single sign-on ─────────────────────────────────────────────

import { z } from 'zod';

import { emailField } from '../schemas/fields';
import { returns, type Operations } from './operation';

export interface SsoProvider {
  providerId: string;
  issuer: string;
  clientId: string;
}

export const ssoOperations = {
  findSsoProvider: {
    access: 'public',
    input: z.object({ email: emailField }),
    output: returns<SsoProvider>(),
  },
} satisfies Operations;
