// ─── API: company single sign-on ─────────────────────────────────────────────

import { z } from 'zod';

import { SSO_PLATFORMS, type SsoProvider } from '../model/ssoConnection';
import { emailField } from '../schemas/fields';
import { returns, type Operations } from './operation';

/** The address only picks the provider. Who signs in is for the provider to say. */
const signingIn = z.object({ email: emailField, platform: z.enum(SSO_PLATFORMS).default('web') });

export const ssoOperations = {
  findSsoProvider: { access: 'public', input: signingIn, output: returns<SsoProvider>() },
  /** Lets Firebase recognise the token's holder as the colleague whom the provider vouches for. */
  linkSsoAccount: {
    access: 'public',
    input: signingIn.extend({ idToken: z.string().max(20_000) }),
  },
} satisfies Operations;
